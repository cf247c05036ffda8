#!/usr/bin/env bash
# Runs the dev API and worker on a new database at KUMQUAT_DATABASE_URL, and drops it on exit.
set -euo pipefail
: "${KUMQUAT_DATABASE_URL:?must name the test database}"

drop_database() {
  poetry -C server run python -m dev drop-database
}

drop_database
trap drop_database EXIT
npm run dev:server
