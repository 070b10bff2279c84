"""Mail to the operator about failures that only they can repair."""
