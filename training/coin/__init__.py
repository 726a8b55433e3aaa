"""Ray-cast photos of a coin in a tread groove, for tuning and testing the coin locator."""
