from itertools import groupby
from uuid import UUID

import typer

from kumquat.console import open_database
from kumquat.reports import service

commands = typer.Typer()


@commands.command()
def list_reports() -> None:
    """Print the mistakes that learners reported, by entry."""
    with open_database() as database, database.open_read_session() as session:
        reports = service.list_reports(session)
    for entry, entry_reports in groupby(reports, key=lambda report: report.entry):
        typer.echo(f"{entry.id} {entry.headword} ({entry.lang}, {entry.source})")
        for report in entry_reports:
            subject = f"sense {report.sense.sense_key}" if report.sense else "whole entry"
            # repr escapes control characters, which a terminal would otherwise execute.
            typer.echo(f"  {report.created_at:%Y-%m-%d} {subject}: {report.message!r}")
    typer.echo(f"Open reports: {len(reports)}")


@commands.command()
def dismiss_reports(entry_id: UUID) -> None:
    """Close the reports of an entry without changing it."""
    with open_database() as database, database.open_transaction() as session:
        report_count = service.delete_reports(session, entry_id=entry_id)
    typer.echo(f"Reports dismissed: {report_count}")
