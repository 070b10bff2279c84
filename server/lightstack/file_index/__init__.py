"""The PostgreSQL index from which the storage services are browsed. See docs/server/storage.md."""
