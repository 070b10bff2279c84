"""Image inspection and conversion. Independent of Flask, the database and the connectors."""
