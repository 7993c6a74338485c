"""A private S3-compatible store on loopback. It needs SeaweedFS's `weed` on PATH."""

import json
import signal
from pathlib import Path

from dev.processes import ChildProcess, find_free_port

S3_ACCESS_KEY = "test-access-key"
S3_SECRET_KEY = "test-secret-key"


def create_file_store_process(directory: Path) -> ChildProcess:
    data_directory = directory / "seaweedfs"
    data_directory.mkdir()
    identity = {
        "name": "behalfly",
        "credentials": [{"accessKey": S3_ACCESS_KEY, "secretKey": S3_SECRET_KEY}],
        "actions": ["Admin", "Read", "Write", "List"],
    }
    (directory / "s3.json").write_text(json.dumps({"identities": [identity]}))

    ports = {component: find_free_port() for component in ("master", "volume", "filer", "s3")}
    options = {
        "dir": data_directory,
        "ip": "127.0.0.1",
        "ip.bind": "127.0.0.1",
        **{f"{component}.port": port for component, port in ports.items()},
        **{f"{component}.port.grpc": find_free_port() for component in ports},
        "master.telemetry": "false",
        "master.peers": "none",
        "master.volumeSizeLimitMB": 64,
        "volume.max": 32,
        "volume.minFreeSpace": 0,
        "filer.localSocket": directory / "filer.sock",
        "s3": "true",
        "s3.config": directory / "s3.json",
        "s3.localSocket": directory / "s3.sock",
        "s3.port.iceberg": 0,
    }
    command = ["weed", "-logtostderr", "server", *(f"-{k}={v}" for k, v in options.items())]
    return ChildProcess(
        "seaweedfs", command, directory, port=ports["s3"], stop_signal=signal.SIGKILL
    )


def build_s3_environment(file_store: ChildProcess) -> dict[str, str]:
    return {
        "AWS_ENDPOINT_URL": f"http://127.0.0.1:{file_store.port}",
        "AWS_REGION": "us-east-1",
        "AWS_ACCESS_KEY_ID": S3_ACCESS_KEY,
        "AWS_SECRET_ACCESS_KEY": S3_SECRET_KEY,
    }
