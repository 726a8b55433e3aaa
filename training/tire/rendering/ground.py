"""Asphalt, paving and walls: the background of a tire, and photos without a tread."""

import numpy as np
from numpy.typing import NDArray

from training.tire.rendering.fields import (
    Field,
    Grid,
    compute_periodic_distance,
    create_fractal_noise,
    create_noise,
)
from training.tire.rendering.shading import compute_radiance, expose_photo


def create_gravel_albedo(rng: np.random.Generator, grid: Grid) -> Field:
    """Return the albedo of stained aggregate with a random grain size."""
    grain_mm = rng.uniform(1.5, 6)
    stones = np.clip(create_noise(rng, grid, grain_mm) * 3 - 1, 0, 1)
    stones *= 1 + 0.5 * create_noise(rng, grid, grain_mm * 2)
    stains = create_fractal_noise(rng, grid, 70)
    sand = create_noise(rng, grid, grain_mm / 3)
    return 0.1 * np.exp(rng.uniform(0.3, 1) * stones + 0.15 * stains + 0.2 * sand)


def create_joint_mask(rng: np.random.Generator, grid: Grid) -> Field:
    """Return 1 in the joints between random planks or paving stones, and 0 elsewhere."""
    width_mm = rng.uniform(40, 160)
    length_mm = width_mm * float(rng.choice([1, 2, 20]))
    x_mm = grid.x_mm + rng.uniform(0, width_mm)
    stagger_mm = np.floor(x_mm / width_mm) * length_mm * float(rng.choice([0, 0.5]))
    y_mm = grid.y_mm + rng.uniform(0, length_mm) + stagger_mm
    distance_mm = np.minimum(
        compute_periodic_distance(x_mm, width_mm), compute_periodic_distance(y_mm, length_mm)
    )
    return np.clip((rng.uniform(2, 5) - distance_mm) / 2, 0, 1)


def render_ground(
    rng: np.random.Generator, width_px: int, height_px: int, paving_probability: float = 0.6
) -> NDArray[np.uint8]:
    """Return a grayscale photo of the ground, seen from above."""
    grid = Grid(width_px, height_px, width_px / rng.uniform(250, 600))
    albedo = create_gravel_albedo(rng, grid)
    height_mm = rng.uniform(1, 6) * albedo
    if rng.random() < paving_probability:
        albedo = 0.2 + rng.uniform(0, 1) * albedo
        height_mm = rng.uniform(0, 0.5) * height_mm - 5 * create_joint_mask(rng, grid)
    return expose_photo(rng, grid, compute_radiance(rng, grid, height_mm, albedo))


def render_blank_wall(rng: np.random.Generator, size_px: int) -> NDArray[np.uint8]:
    """Return a square grayscale photo of uneven light and sensor noise, or of one uniform value."""
    light = rng.uniform(0, 20) * create_noise(rng, Grid(size_px, size_px, 1), size_px)
    sensor_noise = rng.normal(0, rng.uniform(0, 4), light.shape)
    variation = max(rng.uniform(-0.2, 1), 0) * (light + sensor_noise)
    return np.clip(rng.uniform(0, 255) + variation, 0, 255).astype(np.uint8)
