"""Training of the tread depth model."""
