"""Fault injection on the production topology: `npm run test:faults`. Needs Linux and Redis."""
