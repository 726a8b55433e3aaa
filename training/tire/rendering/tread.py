"""Photos of a worn, dirty tread whose depth is known in each zone."""

import math
from collections.abc import Sequence

import cv2
import numpy as np
from numpy.typing import NDArray

from training.tire.rendering.fields import (
    Field,
    Grid,
    blur_field,
    create_fractal_noise,
    create_noise,
    sample_field,
)
from training.tire.rendering.ground import create_gravel_albedo
from training.tire.rendering.pattern import NEW_DEPTH_MM, create_mold_depth
from training.tire.rendering.shading import compute_radiance, expose_photo

RUBBER_ALBEDO = 0.05
# A ray advances into a groove in long steps, then converges on the surface by bisection.
MAX_RAY_STEPS_MM = (*[1.2] * 6, 0.7, 0.35, 0.15)


def create_groove_depth(
    rng: np.random.Generator, grid: Grid, tread_width_mm: float, zone_depths_mm: Sequence[float]
) -> Field:
    """Return the depth of a random pattern, worn to `zone_depths_mm` from left to right."""
    visible_width_mm = min(tread_width_mm, grid.width_px / grid.px_per_mm)
    zone_centers_mm = np.array([-0.3, 0, 0.3]) * visible_width_mm
    remaining_mm = np.interp(grid.x_mm, zone_centers_mm, zone_depths_mm).astype(np.float32)
    wear_mm = NEW_DEPTH_MM - remaining_mm + 0.08 * create_noise(rng, grid, 25)
    depth_mm = np.maximum(create_mold_depth(rng, grid, tread_width_mm) - wear_mm, 0)
    return blur_field(depth_mm, rng.uniform(0.1, 0.22) * grid.px_per_mm)


def create_stone_mask(rng: np.random.Generator, grid: Grid, depth_mm: Field) -> Field:
    """Return a soft mask of a few stones that are lodged in the deep, wide grooves."""
    mask = np.zeros_like(depth_mm)
    rows, columns = np.nonzero(blur_field(depth_mm, 1.5 * grid.px_per_mm) > 3.5)
    for index in rng.choice(len(rows), min(len(rows), rng.poisson(0.8))):
        angles = np.linspace(0, 2 * np.pi, 7, endpoint=False) + rng.uniform(0, 0.7, 7)
        radii_px = rng.uniform(1.8, 3.4, (7, 1)) * grid.px_per_mm
        offsets_px = radii_px * np.column_stack([np.cos(angles), 1.3 * np.sin(angles)])
        center_px = np.array([columns[index], rows[index]])
        cv2.fillPoly(mask, [(center_px + offsets_px).astype(np.int32)], 1.0)
    return blur_field(mask, 0.3 * grid.px_per_mm)


def create_rubber_roughness(rng: np.random.Generator, grid: Grid) -> Field:
    """Return the height in mm of the rubber's grain, abrasion streaks and pits."""
    grain_mm = rng.uniform(0.01, 0.07) * create_noise(rng, grid, 0.6)
    streaks_mm = rng.uniform(0, 0.03) * create_noise(rng, grid, 0.7, vertical_stretch=14)
    pits_mm = 0.4 * np.maximum(create_fractal_noise(rng, grid, 2.5) - rng.uniform(1.7, 3.2), 0)
    return grain_mm + streaks_mm - pits_mm


def create_rubber_albedo(rng: np.random.Generator, grid: Grid, depth_mm: Field) -> Field:
    """Return the albedo of rubber with dust on its contact surface and dried mud in its grooves."""
    groove_mask = np.clip(depth_mm / rng.uniform(0.8, 2.5), 0, 1)
    mottling = create_fractal_noise(rng, grid, rng.uniform(8, 35), rng.uniform(1, 5))
    dust = rng.uniform(0.005, 0.07) * np.exp(rng.uniform(0.1, 0.6) * mottling)
    mud_albedo = rng.uniform(0.04, 0.22) if rng.random() < 0.35 else rng.uniform(0, 0.03)
    mud = mud_albedo * np.exp(0.35 * create_fractal_noise(rng, grid, 15))
    specks = np.clip(create_noise(rng, grid, 0.7) + 0.4 * mottling - rng.uniform(2, 3.6), 0, 0.25)
    return RUBBER_ALBEDO + dust * (1 - groove_mask) + mud * groove_mask + 0.6 * specks


def project_to_camera(
    rng: np.random.Generator, grid: Grid, depth_mm: Field, tread_width_mm: float
) -> tuple[Field, Field]:
    """Return the tread coordinates (x_mm, y_mm) that each pixel of a random camera sees."""
    distance_mm = grid.width_px / grid.px_per_mm * rng.uniform(1.0, 1.8)
    radius_mm = rng.uniform(280, 360)
    yaw, pitch, roll = rng.normal(0, 0.1), rng.normal(0, 0.14), rng.normal(0, 0.04)
    image_x_mm = grid.x_mm * math.cos(roll) - grid.y_mm * math.sin(roll)
    image_y_mm = grid.x_mm * math.sin(roll) + grid.y_mm * math.cos(roll)

    shoulder_drop_mm = 12 * np.minimum(np.abs(2 * image_x_mm / tread_width_mm), 1.2) ** 6
    recession_mm = image_y_mm**2 / (2 * radius_mm) + pitch * image_y_mm + yaw * image_x_mm
    # The factor keeps the receding corners of the image inside the grid.
    scale = 0.88 * (1 + (recession_mm + shoulder_drop_mm) / distance_mm)
    x_mm, y_mm = image_x_mm * scale, image_y_mm * scale

    ray_slope_x = image_x_mm / distance_mm + yaw
    ray_slope_y = image_y_mm / distance_mm + y_mm / radius_mm + pitch
    ray_depth_mm = np.zeros_like(depth_mm)
    for max_step_mm in MAX_RAY_STEPS_MM:
        clearance_mm = sample_field(depth_mm, grid, x_mm, y_mm) - ray_depth_mm
        step_mm = np.clip(0.6 * clearance_mm, -max_step_mm, max_step_mm)
        ray_depth_mm += step_mm
        x_mm, y_mm = x_mm + ray_slope_x * step_mm, y_mm + ray_slope_y * step_mm
    return x_mm, y_mm


def render_tread(
    rng: np.random.Generator,
    zone_depths_mm: Sequence[float],
    width_px: int,
    height_px: int,
    view_fraction: float,
) -> NDArray[np.uint8]:
    """Return a grayscale photo that spans about `view_fraction` of the width of a random tread."""
    tread_width_mm = rng.uniform(150, 210)
    grid = Grid(width_px, height_px, width_px / (tread_width_mm * view_fraction))
    depth_mm = create_groove_depth(rng, grid, tread_width_mm, zone_depths_mm)
    stones = create_stone_mask(rng.spawn(1)[0], grid, depth_mm)
    stones *= 0.8 + 0.05 * create_noise(rng, grid, 1.8)
    albedo = create_rubber_albedo(rng, grid, depth_mm) + 0.1 * stones
    depth_mm = depth_mm * (1 - stones)
    radiance = compute_radiance(rng, grid, create_rubber_roughness(rng, grid) - depth_mm, albedo)

    x_mm, y_mm = project_to_camera(rng, grid, depth_mm, tread_width_mm)
    lateral_position = np.minimum(np.abs(2 * x_mm / tread_width_mm), 1.1)
    falloff = np.exp(-rng.uniform(0.3, 1) * lateral_position**8 - (y_mm / 190) ** 2)
    tire = sample_field(radiance, grid, x_mm, y_mm) * falloff
    gravel = blur_field(create_gravel_albedo(rng, grid), rng.uniform(0.2, 1.2) * grid.px_per_mm)
    tire_mask = np.clip((1.08 - lateral_position) * 60, 0, 1)
    background = rng.uniform(0.03, 0.6) * gravel
    return expose_photo(rng, grid, tire * tire_mask + background * (1 - tire_mask))
