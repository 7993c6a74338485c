from uuid import uuid4

import pytest

from dev.databases import create_temporary_database
from dev.settings import TEST_PASSWORD


@pytest.fixture
def email():
    return f"{uuid4()}@example.com"


@pytest.fixture
def run_create_user(run_command, email):
    async def run(*arguments, **options):
        return await run_command(
            "create-user",
            f"--email={email}",
            "--name=Ana Ruiz",
            "--role=client",
            *arguments,
            **options,
        )

    return run


@pytest.fixture
def get_listed_status(run_command):
    async def get_status(user):
        lines = (await run_command("list-users")).stdout.splitlines()
        [line] = [line for line in lines if line.startswith(user.email)]
        return line.split()[3]

    return get_status


async def test_user_created_with_a_password_can_sign_in(run_create_user, email, log_in):
    await run_create_user(
        "--role=team", "--team-type=coach", "--password-stdin", input=f"{TEST_PASSWORD}\n"
    )

    assert (await log_in(email)).json()["user"]["teamType"] == "coach"


async def test_user_created_without_a_password_is_invited(run_create_user, email, deliver_mail):
    await run_create_user()

    [mail] = await deliver_mail()
    assert mail.to == email
    assert "Set your password" in mail.text


async def test_invited_user_cannot_sign_in_without_a_password(run_create_user, email, log_in):
    await run_create_user()

    assert (await log_in(email, password="")).status_code == 401


@pytest.mark.parametrize(
    ("argument", "expected_message"),
    [
        ("--email=ana", "'--email'"),
        ("--name= ", "name: "),
        ("--timezone=London", "Unknown IANA time zone"),
        ("--team-type=coach", "A client has no team type"),
        ("--password-stdin", "password: String should have at least 10 characters"),
    ],
)
async def test_create_user_reports_an_invalid_option(run_create_user, argument, expected_message):
    result = await run_create_user(argument, input="short\n")

    assert result.exit_code != 0
    assert expected_message in result.stderr


async def test_create_user_refuses_an_email_in_use(run_create_user, client):
    result = await run_create_user(f"--email={client.email.upper()}")

    assert result.stderr == f"Error: User already exists: email={client.email}\n"


async def test_assignment_grants_access(
    run_command, client, unassigned_member, unassigned_member_api
):
    await run_command(
        "assign-member", "--client", client.email, "--member", unassigned_member.email
    )

    assert (
        await unassigned_member_api.get(f"/clients/{client.id}/applications")
    ).status_code == 200


async def test_client_cannot_be_assigned_as_a_member(run_command, client, other_client):
    result = await run_command(
        "assign-member", "--client", client.email, "--member", other_client.email
    )

    assert "member: Expected an active team member or admin" in result.stderr


async def test_unassignment_ends_access(run_command, client, recruiter, recruiter_api):
    await run_command("unassign-member", "--client", client.email, "--member", recruiter.email)

    assert (await recruiter_api.get(f"/clients/{client.id}/applications")).status_code == 403


async def test_unassignment_reaches_the_members_socket(
    run_command, client, recruiter, open_socket, drain_events
):
    socket = await open_socket(recruiter)

    await run_command("unassign-member", "--client", client.email, "--member", recruiter.email)

    assert (await drain_events(socket, "assignment.updated"))[-1] == {
        "type": "assignment.updated",
        "clientId": str(client.id),
        "teamMemberId": str(recruiter.id),
        "isAssigned": False,
    }


async def test_list_users_shows_a_deletion_request(client, client_api, get_listed_status):
    await client_api.post("/me/deletion-request")

    assert await get_listed_status(client) == "deletion-requested"


async def test_list_users_shows_a_lockout(client, other_client, fail_logins, get_listed_status):
    await fail_logins(client.email, 5)

    assert [await get_listed_status(user) for user in (client, other_client)] == [
        "locked",
        "active",
    ]


async def test_unlock_user_ends_a_lockout(run_command, client, log_in, fail_logins):
    await fail_logins(client.email, 5)

    await run_command("unlock-user", "--email", client.email)

    assert (await log_in(client.email)).status_code == 200


async def test_deactivation_revokes_open_sessions(run_command, client, client_api, open_socket):
    socket = await open_socket(client)

    await run_command("deactivate-user", "--email", client.email)

    assert await socket.receive_close_code() == 4401
    assert (await client_api.get("/me")).status_code == 401


@pytest.mark.parametrize("command", ["deactivate-user", "reactivate-user"])
async def test_change_of_a_members_activation_reaches_their_team(
    run_command, recruiter, writer, open_socket, command
):
    socket = await open_socket(recruiter)

    await run_command(command, "--email", writer.email)

    assert (await socket.receive_event("assignment.updated"))["teamMemberId"] == str(writer.id)


async def test_deactivation_blocks_sign_in_until_reactivation(run_command, client, log_in):
    await run_command("deactivate-user", "--email", client.email)
    assert (await log_in(client.email)).status_code == 401

    await run_command("reactivate-user", "--email", client.email)
    assert (await log_in(client.email)).status_code == 200


async def test_unknown_email_is_reported(run_command, email):
    result = await run_command("unlock-user", "--email", email)

    assert (result.exit_code, result.stderr) == (1, f"Error: User not found: email={email}\n")


async def test_missing_database_url_is_reported(run_command):
    result = await run_command("migrate", env={"DATABASE_URL": None})

    assert (result.exit_code, result.stderr) == (1, "Error: database_url: Field required\n")


async def test_unmigrated_database_is_reported(run_command):
    with create_temporary_database(migrate=False) as database_url:
        result = await run_command("list-users", env={"DATABASE_URL": database_url})

    assert result.stderr == "Error: Database schema is out of date: run `migrate`\n"
