"""Renditions and originals of indexed files, which only this server can fetch."""
