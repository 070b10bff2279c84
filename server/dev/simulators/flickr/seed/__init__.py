"""The initial library. It is generated at start-up and never stored."""
