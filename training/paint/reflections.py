"""Simulated reflections of trees, which an untrained detector takes for peeling paint."""

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.augmentation import draw_log_uniform
from training.paint.compositing import find_paint_mask
from training.paint.textures import generate_noise

GAMMA = 2.2
SKY_COLOR = np.array([0.85, 0.92, 1], np.float32)


def generate_skyline(size: int, rng: Generator) -> np.ndarray:
    """Returns the radiance (0-1) of a bright sky and a ragged line of trees on a curved panel."""
    y, x = np.mgrid[:size, :size].astype(np.float32) / size - 0.5
    angle = rng.normal(0, 0.25) + rng.choice([0, 0, 0, 1, 2, 3]) * np.pi / 2
    elevation = x * np.sin(angle) - y * np.cos(angle) + rng.uniform(-0.3, 0.3)
    elevation += rng.normal(0, 0.4) * x**2 + rng.normal(0, 0.4) * y**2
    # A convex panel compresses its reflection vertically.
    noise_shape = (size, int(size / draw_log_uniform(rng, 1, 3)))
    cell_size = size / draw_log_uniform(rng, 4, 20)
    foliage = cv2.resize(generate_noise(noise_shape, cell_size, rng, 0.65), (size, size))
    height_above_trees = elevation + foliage * draw_log_uniform(rng, 0.015, 0.12)
    sky = (height_above_trees * draw_log_uniform(rng, 40, 400)).clip(0, 1)
    sky *= np.exp(-elevation.clip(0) * rng.uniform(0, 4))
    ground = ((-elevation - rng.uniform(0.05, 0.3)) * 30).clip(0, 1) * rng.uniform(0, 0.3)
    return np.maximum(sky, ground).astype(np.float32)


def add_reflection(pixels: np.ndarray, rng: Generator) -> np.ndarray:
    """Returns the square `pixels` with a skyline reflected in their paint."""
    size = len(pixels)
    paint_mask = cv2.resize(cv2.blur(find_paint_mask(pixels, []), (5, 5)), (size, size))
    reflection = generate_skyline(size, rng) * paint_mask * draw_log_uniform(rng, 0.03, 0.3)
    radiance = (pixels.astype(np.float32) / 255) ** GAMMA + reflection[..., None] * SKY_COLOR
    return (255 * radiance.clip(0, 1) ** (1 / GAMMA)).astype(np.uint8)
