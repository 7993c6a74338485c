"""Check that the wheel, with only its runtime dependencies, works outside the checkout."""

import os
import subprocess
import sys
import venv
from importlib.metadata import distributions
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from dev.databases import create_temporary_database
from dev.serving import bind_free_port
from dev.settings import TEST_PASSWORD

SERVER_DIRECTORY = Path(__file__).parents[1]
EMAIL = "maya@example.com"


def install_wheel(directory: Path) -> Path:
    """Install the wheel at the locked dependency versions, and return the new interpreter."""
    subprocess.run(
        ["poetry", "build", "--quiet", "--format=wheel", f"--output={directory}"],
        cwd=SERVER_DIRECTORY,
        check=True,
    )
    [wheel_path] = directory.glob("*.whl")
    constraints_path = directory / "constraints.txt"
    constraints_path.write_text(
        "\n".join(f"{item.name}=={item.version}" for item in distributions())
    )
    venv.create(directory / "venv")
    python = directory / "venv/bin/python"
    pip_install = [sys.executable, "-m", "pip", f"--python={python}", "install", "--quiet"]
    subprocess.run([*pip_install, "--no-compile", "-c", constraints_path, wheel_path], check=True)
    return python


def send_requests(base_url: str) -> None:
    with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as api:
        response = api.post("/auth/login", json={"email": EMAIL, "password": TEST_PASSWORD})
        api.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['accessToken']}"
        api.get("/home").raise_for_status()


def check_wheel(directory: Path, database_url: str) -> None:
    python = install_wheel(directory)
    server_socket, base_url = bind_free_port()
    environment = {
        "PATH": os.environ["PATH"],
        "DATABASE_URL": database_url,
        "JWT_SECRET": "wheel-check-secret-that-protects-nothing",
        "STORAGE_URL": (directory / "files").as_uri(),
        "PUBLIC_URL": base_url,
        "BROKER_URL": "redis://broker.invalid",
        "SMTP_URL": "smtp://mail.invalid",
        "MAIL_FROM": "team@example.com",
    }

    def run_python(*arguments: str, stdin: str = "") -> None:
        subprocess.run(
            [python, *arguments], input=stdin, text=True, cwd=directory, env=environment, check=True
        )

    user_options = [f"--email={EMAIL}", "--name=Maya Chen", "--role=client", "--password-stdin"]
    run_python("-m", "behalfly", "migrate")
    run_python("-m", "behalfly", "create-user", *user_options, stdin=TEST_PASSWORD)
    run_python("-c", "import behalfly.worker")
    with server_socket:
        server = subprocess.Popen(
            [python, "-m", "uvicorn", "behalfly.asgi:app", f"--fd={server_socket.fileno()}"],
            pass_fds=[server_socket.fileno()],
            cwd=directory,
            env=environment,
        )
    with server:
        try:
            send_requests(base_url)
        finally:
            server.terminate()


if __name__ == "__main__":
    with (
        TemporaryDirectory() as temporary_directory,
        create_temporary_database(migrate=False) as url,
    ):
        check_wheel(Path(temporary_directory), url)
    print("The wheel migrates and serves.")
