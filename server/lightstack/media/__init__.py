"""Renditions and originals that need a service's token."""
