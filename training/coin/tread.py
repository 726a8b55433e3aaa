"""The tread: a curved surface with grooves, seen at a grazing angle."""

import math
from itertools import pairwise

import numpy as np

from training.coin.rays import Rays, Surface, get_coin_center, intersect_quadric, normalize_vectors
from training.coin.scene import Scene
from training.tire.rendering.fields import (
    Field,
    Grid,
    blur_field,
    create_fractal_noise,
    create_noise,
    sample_field,
)
from training.tire.rendering.pattern import NEW_DEPTH_MM, compute_channel_profile, cut_rib

TIRE_RADIUS_MM = 320
CROWN_RADIUS_MM = 700
# The texture's columns run across the tread (world y), and its rows along it (world x).
GRID = Grid(width_px=1120, height_px=840, px_per_mm=7)
MARCH_STEP_MM = 0.2
MARCH_STEP_COUNT = 80
SURFACE_TOLERANCE_MM = 0.02


def create_depth_map(rng: np.random.Generator, scene: Scene) -> Field:
    """Return the depth in mm of a random pattern with a main groove that starts at world y = 0."""
    groove_width_mm, rib_width_mm = rng.uniform(7, 11), rng.uniform(18, 28)
    centers_mm = groove_width_mm / 2 + (groove_width_mm + rib_width_mm) * np.arange(-3, 4)
    across_mm = GRID.x_mm + rng.uniform(0.01, 0.06) * create_noise(rng, GRID, 2)
    distance_mm = np.minimum.reduce([np.abs(across_mm - center) for center in centers_mm.tolist()])
    depth_mm = scene.depth_mm * compute_channel_profile(distance_mm, groove_width_mm, 0.3)

    pitch_mm = rng.uniform(22, 40)
    for near_mm, far_mm in pairwise(centers_mm.tolist()):
        columns = slice(*np.searchsorted(GRID.x_mm[0], [near_mm, far_mm]))
        across = (across_mm[:, columns] - near_mm) / (far_mm - near_mm)
        slots_mm = cut_rib(rng, across, GRID.y_mm, pitch_mm, is_shoulder=False)
        worn_slots_mm = slots_mm - (NEW_DEPTH_MM - scene.depth_mm) * 0.75
        depth_mm[:, columns] = np.maximum(depth_mm[:, columns], worn_slots_mm)
    return blur_field(depth_mm, 0.6)


def sample_texture(texture: Field, points: Field) -> Field:
    """Interpolate `texture` below the world `points`."""
    return sample_field(texture, GRID, points[..., 1], points[..., 0])


def compute_clearance(depth_map: Field, points: Field) -> Field:
    """Return the height in mm of `points` above the rubber."""
    x_mm, y_mm, z_mm = np.moveaxis(points, -1, 0)
    drop_mm = x_mm**2 / (2 * TIRE_RADIUS_MM) + y_mm**2 / (2 * CROWN_RADIUS_MM)
    return z_mm + drop_mm + sample_texture(depth_map, points)


def intersect_tread(rays: Rays, depth_map: Field) -> Field:
    """Return each ray's distance to the rubber: to the smooth tire, and then into its grooves."""
    curvatures = np.array([0.5 / TIRE_RADIUS_MM, 0.5 / CROWN_RADIUS_MM, 0])
    distances_mm = intersect_quadric(*rays, curvatures, np.array([0, 0, 1, 0]))
    for row_mm, directions in zip(distances_mm, rays.directions, strict=True):
        columns = np.flatnonzero(np.isfinite(row_mm))
        if len(columns) == 0:
            continue
        entries = rays.origin + directions[columns] * row_mm[columns, None]
        columns = columns[sample_texture(depth_map, entries[None])[0] > SURFACE_TOLERANCE_MM]
        if len(columns) == 0:
            continue
        steps_mm = row_mm[columns, None] + MARCH_STEP_MM * np.arange(MARCH_STEP_COUNT)
        points = rays.origin + directions[columns, None] * steps_mm[..., None]
        is_inside = compute_clearance(depth_map, points) < SURFACE_TOLERANCE_MM
        is_inside[:, -1] = True
        row_mm[columns] += MARCH_STEP_MM * is_inside.argmax(axis=1)
    return distances_mm


def compute_coin_shadow(scene: Scene, points: Field, light: Field) -> Field:
    """Return 0 where the coin hides `light` from `points`, and 1 elsewhere."""
    center = get_coin_center(scene)
    distances_mm = (center[1] - points[..., 1]) / light[1]
    offsets_mm = np.linalg.norm(points + light * distances_mm[..., None] - center, axis=-1)
    penumbra_mm = 0.5 + 0.2 * np.abs(distances_mm)
    visibility = np.clip(0.5 + (offsets_mm - scene.diameter_mm / 2) / penumbra_mm, 0, 1)
    return np.where(distances_mm > 0, visibility, 1)


def render_tread(rng: np.random.Generator, scene: Scene, rays: Rays, light: Field) -> Surface:
    """Return the tread, lit by the sky and from the direction `light`."""
    depth_map = create_depth_map(rng, scene)
    distances_mm = intersect_tread(rays, depth_map)
    points = rays.compute_points(np.nan_to_num(distances_mm, posinf=0))

    height_map = rng.uniform(0.01, 0.035) * create_noise(rng, GRID, 0.45) - depth_map
    slope_maps = np.array(np.gradient(height_map * GRID.px_per_mm))
    slopes = [sample_texture(slope_map, points) for slope_map in slope_maps]
    normals = normalize_vectors(np.stack([-slopes[0], -slopes[1], np.ones_like(slopes[0])], -1))
    below_surface_mm = np.maximum(-compute_clearance(np.zeros_like(depth_map), points), 0)
    sky_visibility = np.exp(-below_surface_mm / rng.uniform(1.5, 4))
    direct = np.maximum(normals @ light, 0)
    if scene.has_coin:
        direct *= compute_coin_shadow(scene, points, light)

    mottling = create_fractal_noise(rng, GRID, rng.uniform(2, 9))
    specks = np.clip(create_noise(rng, GRID, 0.5) - 2.6, 0, 0.5)
    albedo = scene.rubber_albedo * (
        np.exp(scene.rubber_mottling * sample_texture(mottling, points))
        + 4 * sample_texture(specks, points)
    )
    radiance = albedo * sky_visibility * (0.25 + 0.3 * normals[..., 2] + direct)
    warmth = rng.normal(0, 0.08)
    return Surface(distances_mm, radiance[..., None] * [math.exp(warmth), 1, math.exp(-warmth)])
