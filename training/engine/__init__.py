"""Training of the engine sound classifier."""
