from uuid import uuid4

import pytest

from kumquat.reports.models import Report
from tests.helpers import get_entry, get_error, load_rows


def report_entry(client, entry_id, message="The reading is wrong.", **fields):
    return client.post(f"/entries/{entry_id}/reports", json={"message": message, **fields})


def test_operator_sees_the_report_under_its_entry(client, entry_id, run_command):
    report_entry(client, entry_id)

    heading, report_line, total_line = run_command("list-reports").stdout.splitlines()

    assert heading == f"{entry_id} bank (en, dictionary)"
    assert report_line.endswith("whole entry: 'The reading is wrong.'")
    assert total_line == "Open reports: 1"


def test_report_keeps_its_sense(client, entry_id, database):
    sense_id = get_entry(client, entry_id)["senses"][1]["id"]

    report_entry(client, entry_id, senseId=sense_id)

    assert [str(value) for value in load_rows(database, Report.sense_id)] == [sense_id]


def test_report_of_a_removed_sense_applies_to_the_entry(client, entry_id, database):
    report_entry(client, entry_id, senseId=str(uuid4()))

    assert load_rows(database, Report.sense_id) == [None]


def test_control_characters_are_printed_escaped(client, entry_id, run_command):
    report_entry(client, entry_id, "sai\x1b[2J\n错")

    assert r"'sai\x1b[2J\n错'" in run_command("list-reports").stdout


def test_dismissal_closes_the_reports_of_one_entry(
    client, entry_id, get_entry_id, run_command, database
):
    report_entry(client, entry_id, "Dismissed.")
    report_entry(client, get_entry_id("银行"), "Kept.")

    run_command("dismiss-reports", entry_id)

    assert load_rows(database, Report.message) == ["Kept."]


@pytest.mark.parametrize("message", ["", "  ", "a" * 1001, "a\0b"])
def test_invalid_message_is_refused(client, entry_id, message):
    assert get_error(report_entry(client, entry_id, message)) == (422, "invalid_request")


def test_unknown_entry_is_not_found(client):
    assert get_error(report_entry(client, uuid4())) == (404, "not_found")


def test_21st_report_of_a_day_is_refused(client, entry_id):
    for _ in range(20):
        report_entry(client, entry_id).raise_for_status()

    assert get_error(report_entry(client, entry_id)) == (429, "report_limit_reached")
