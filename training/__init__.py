"""Training and TensorFlow Lite export of the engine, paint and tire models."""
