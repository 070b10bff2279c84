"""Accepts uploads from the app and delivers them to their services. See docs/server/uploads.md."""
