"""The Graph API behaviour that the Facebook and Instagram simulators share."""
