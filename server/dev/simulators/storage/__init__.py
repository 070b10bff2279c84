"""What the simulators of the six storage services share."""
