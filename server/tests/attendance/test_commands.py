import asyncio
import csv
from datetime import timedelta
from uuid import uuid4

import pytest
from click.testing import CliRunner

from behalfly.cli import run_cli


@pytest.fixture
def run_command(database_url):
    async def run(*arguments):
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return await asyncio.to_thread(runner.invoke, run_cli, arguments)

    return run


@pytest.fixture
def export_rows(run_command, member):
    async def export(*arguments):
        result = await run_command("export-attendance", *arguments)
        assert result.exit_code == 0, result.output
        rows = csv.DictReader(result.stdout_bytes.decode("utf-8-sig").splitlines())
        return [row for row in rows if row["Email"] == member.email]

    return export


async def test_created_office_is_listed(run_command, member_api):
    name = f"Leeds {uuid4()}"

    await run_command("create-office", "--name", name)

    assert name in [office["name"] for office in (await member_api.get("/offices")).json()["items"]]


async def test_office_name_in_another_case_is_refused(run_command, office):
    result = await run_command("create-office", "--name", office.upper())

    assert result.exit_code == 1
    assert "Office already exists" in result.stderr


async def test_export_has_local_times_and_hours(export_rows, check_in, member_api, time_machine):
    await check_in()
    time_machine.shift(timedelta(hours=7, minutes=30))
    await member_api.post("/attendance/check-out")

    [row] = await export_rows()

    assert (row["Check-in"], row["Check-out"]) == ("2027-03-01 20:00", "2027-03-02 03:30")
    assert row["Hours"] == "7.5"


@pytest.mark.parametrize(
    ("day", "expected_count"), [("2027-02-28", 0), ("2027-03-01", 1), ("2027-03-02", 0)]
)
async def test_export_filters_by_the_local_date(export_rows, check_in, day, expected_count):
    await check_in()

    assert len(await export_rows("--from", day, "--to", day)) == expected_count


async def test_export_refuses_a_reversed_range(run_command):
    result = await run_command("export-attendance", "--from", "2027-03-02", "--to", "2027-03-01")

    assert "--from is after --to" in result.stderr


async def test_later_timezone_change_leaves_the_export_unchanged(export_rows, check_in, member_api):
    await check_in()
    expected_rows = await export_rows()

    (await member_api.patch("/me", json={"timezone": "Pacific/Honolulu"})).raise_for_status()

    assert await export_rows() == expected_rows
