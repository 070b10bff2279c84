"""Searches the logs of a topology for its keys and tokens."""

import re

import psycopg
from cryptography.fernet import Fernet
from pydantic import TypeAdapter

from dev.production.topology import Topology
from dev.simulators.logins import CLIENT_ID, CLIENT_SECRET
from lightstack.connectors.identity import Credentials

SESSION_TOKEN_PATTERN = r"eyJ[\w-]+\.[\w-]+\.[\w-]+"
TOKEN_PARAMETER_PATTERN = r"Bearer |oauth_(token|signature)|(access|refresh)_token="


def find_log_lines_with_secrets(topology: Topology) -> list[str]:
    secrets = [
        CLIENT_ID,
        CLIENT_SECRET,
        topology.environment["SESSION_SECRET_KEY"],
        topology.environment["TOKEN_ENCRYPTION_KEYS"],
        *_load_service_tokens(topology),
    ]
    patterns = [SESSION_TOKEN_PATTERN, TOKEN_PARAMETER_PATTERN, *map(re.escape, secrets)]
    secret_pattern = re.compile("|".join(patterns))
    return [line for line in read_server_log_lines(topology) if secret_pattern.search(line)]


def read_server_log_lines(topology: Topology) -> list[str]:
    return [
        line
        for name, process in topology.processes.items()
        if name != "simulators"
        for line in process.log_path.read_text().splitlines()
    ]


def _load_service_tokens(topology: Topology) -> list[str]:
    cipher = Fernet(topology.environment["TOKEN_ENCRYPTION_KEYS"])
    with psycopg.connect(topology.database_url) as connection:
        rows = connection.execute("SELECT encrypted_credentials FROM linked_accounts").fetchall()
    all_credentials = [
        TypeAdapter(Credentials).validate_json(cipher.decrypt(encrypted)) for (encrypted,) in rows
    ]
    return [
        token
        for credentials in all_credentials
        for token in (credentials.access_token, credentials.token_secret, credentials.refresh_token)
        if token
    ]
