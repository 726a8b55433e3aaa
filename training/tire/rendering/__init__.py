"""Procedural photos of treads with known depths, and of surfaces without a tread."""
