"""Code shared by the training packages."""
