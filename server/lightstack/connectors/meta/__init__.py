"""The Graph API, through which both Facebook and Instagram are read."""
