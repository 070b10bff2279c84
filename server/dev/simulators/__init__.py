"""Simulators of the services, each speaking its real protocol. See docs/server/simulators.md."""
