"""Lighting of a height field, and the camera's response to the result."""

import math

import numpy as np
from numpy.typing import NDArray

from training.tire.rendering.fields import Field, Grid, blur_field, create_noise, sample_field

SHADOW_RAY_HEIGHTS_MM = (0.4, 1.0, 1.8, 3.0, 4.5, 6.5)
OCCLUSION_RADII_MM = (1.0, 3.5)
GAMMA = 2.2


def compute_light_visibility(
    height_mm: Field, grid: Grid, light_x: float, light_y: float, softness_mm: float
) -> Field:
    """Return 0 where `height_mm` blocks the direction (`light_x`, `light_y`, 1), otherwise 1."""
    obstruction_mm = np.zeros_like(height_mm)
    for rise_mm in SHADOW_RAY_HEIGHTS_MM:
        x_mm, y_mm = grid.x_mm + light_x * rise_mm, grid.y_mm + light_y * rise_mm
        blocker_height_mm = sample_field(height_mm, grid, x_mm, y_mm)
        obstruction_mm = np.maximum(obstruction_mm, blocker_height_mm - height_mm - rise_mm)
    return blur_field(1 - np.clip(obstruction_mm * 2, 0, 1), softness_mm * grid.px_per_mm)


def compute_ambient_visibility(height_mm: Field, grid: Grid) -> Field:
    """Return the approximate fraction of the sky that each point of `height_mm` sees."""
    occlusion = np.zeros_like(height_mm)
    for radius_mm in OCCLUSION_RADII_MM:
        surrounding_height_mm = blur_field(height_mm, radius_mm * grid.px_per_mm)
        occlusion += np.maximum(surrounding_height_mm - height_mm, 0) / radius_mm
    return 1 / (1 + 1.2 * occlusion + (np.minimum(height_mm, 0) / 5) ** 2)


def compute_radiance(
    rng: np.random.Generator, grid: Grid, height_mm: Field, albedo: Field
) -> Field:
    """Light the surface with a random mix of sky light and one directional light."""
    azimuth = rng.uniform(0, 2 * math.pi)
    zenith_tangent = rng.uniform(0.15, 1.2)
    light_x, light_y = zenith_tangent * math.cos(azimuth), zenith_tangent * math.sin(azimuth)
    light_norm = math.hypot(zenith_tangent, 1)

    slope_y, slope_x = np.gradient(height_mm * grid.px_per_mm)
    normal_z = 1 / np.sqrt(1 + slope_x**2 + slope_y**2)
    slope_to_light = slope_x * light_x + slope_y * light_y
    diffuse = np.maximum((1 - slope_to_light) * normal_z / light_norm, 0)
    halfway_norm = math.hypot(zenith_tangent, 1 + light_norm)
    halfway_cosine = (1 + light_norm - slope_to_light) * normal_z / halfway_norm
    specular = rng.uniform(0.01, 0.09) * np.exp(rng.uniform(8, 30) * (halfway_cosine - 1))

    visibility = compute_light_visibility(height_mm, grid, light_x, light_y, rng.uniform(0.2, 0.8))
    ambient_visibility = compute_ambient_visibility(height_mm, grid)
    direct = (albedo * diffuse + specular) * visibility * np.sqrt(ambient_visibility)
    ambient = albedo * ambient_visibility * (0.6 + 0.4 * normal_z)
    direct_fraction = rng.uniform(0.15, 0.75)
    return direct_fraction * direct + (1 - direct_fraction) * ambient


def expose_photo(rng: np.random.Generator, grid: Grid, radiance: Field) -> NDArray[np.uint8]:
    """Convert `radiance` to grayscale pixels, with uneven light, auto exposure and sensor noise."""
    radiance = radiance * np.exp(rng.uniform(0.05, 0.25) * create_noise(rng, grid, 150))
    contrast = rng.uniform(1.2, 1.8)
    exposed = rng.uniform(0.07, 0.15) * (radiance / radiance.mean()) ** contrast
    pixels = blur_field(1 - np.exp(-exposed), rng.uniform(0.3, 0.8)) ** (1 / GAMMA)
    pixels += rng.uniform(0.002, 0.01) * rng.standard_normal(pixels.shape, dtype=np.float32)
    return np.clip(pixels * 255, 0, 255).astype(np.uint8)
