"""Random tread patterns, as the depth that the mold cuts into a new tire."""

from itertools import pairwise

import numpy as np

from training.tire.rendering.fields import Field, Grid, compute_periodic_distance, create_noise

NEW_DEPTH_MM = 8.5
WEAR_BAR_HEIGHT_MM = 1.6


def compute_channel_profile(distance_mm: Field, width_mm: Field | float, wall_mm: float) -> Field:
    """Return 1 on a channel's floor and 0 outside, with walls that slope over `wall_mm`."""
    return np.sqrt(np.clip((width_mm / 2 - distance_mm) / wall_mm, 0, 1))


def cut_main_grooves(
    rng: np.random.Generator, x_mm: Field, y_mm: Field, centers_mm: list[float], pitch_mm: float
) -> Field:
    """Return the depth of the circumferential grooves at `centers_mm`, with their wear bars."""
    zigzag_slope = rng.uniform(0.15, 0.6) if rng.random() < 0.25 else 0.0
    shifted_x_mm = x_mm + zigzag_slope * (compute_periodic_distance(y_mm, pitch_mm) - pitch_mm / 4)
    distance_mm = np.minimum.reduce(
        [np.abs(shifted_x_mm - center_mm) + rng.uniform(0, 1) for center_mm in centers_mm]
    )
    profile = compute_channel_profile(distance_mm, rng.uniform(7, 13), rng.uniform(1.2, 2.2))
    bar_distance_mm = compute_periodic_distance(y_mm + rng.uniform(0, 200), rng.uniform(150, 260))
    bar_height_mm = WEAR_BAR_HEIGHT_MM * np.clip((5 - bar_distance_mm) / 1.5, 0, 1)
    return np.minimum(NEW_DEPTH_MM * profile, NEW_DEPTH_MM - bar_height_mm)


def cut_rib(
    rng: np.random.Generator, across: Field, y_mm: Field, pitch_mm: float, is_shoulder: bool
) -> Field:
    """Return the depth of one rib's slots and sipes; `across` runs from 0 to 1 over its width."""
    slant_mm = rng.uniform(-12, 12) if is_shoulder else rng.uniform(-24, 24)
    along_mm = y_mm + rng.uniform(0, pitch_mm) + slant_mm * across + rng.uniform(-9, 9) * across**2

    slot_width_mm = rng.uniform(3, 6.5) if is_shoulder else rng.uniform(1.2, 4.5)
    slot_start = rng.uniform(0.05, 0.4) if rng.random() < 0.4 else -0.4
    slot_taper = np.clip((across - slot_start) * 2.5, 0, 1) ** 0.5
    slot_profile = compute_channel_profile(
        compute_periodic_distance(along_mm, pitch_mm), slot_width_mm * slot_taper, slot_width_mm / 3
    )
    # Slots and sipes are shallower at their ends, so they shorten before they wear away.
    depth_fraction = 1 - rng.uniform(0.4, 1.8) * (across - 0.55) ** 2
    slot_depth_mm = rng.uniform(6.6, 8.0) * slot_profile

    sipes_per_pitch = int(rng.integers(1, 4))
    if rng.random() < 0.25:
        along_mm = along_mm + 9 * compute_periodic_distance(across, rng.uniform(0.2, 0.4))
    sipe_profile = compute_channel_profile(
        compute_periodic_distance(along_mm, pitch_mm / sipes_per_pitch), rng.uniform(0.7, 1.2), 0.3
    )
    return depth_fraction * np.maximum(slot_depth_mm, rng.uniform(4.5, 7.0) * sipe_profile)


def create_mold_depth(rng: np.random.Generator, grid: Grid, tread_width_mm: float) -> Field:
    """Return the depth in mm of a random pattern whose main grooves run vertically."""
    pitch_mm = rng.uniform(22, 40)
    edge_roughness_mm = rng.uniform(0.02, 0.1)
    pitch_variation_mm = 3 * np.sin(grid.y_mm / 35 + rng.uniform(0, 2 * np.pi))
    x_mm = grid.x_mm + edge_roughness_mm * create_noise(rng, grid, 1.5)
    y_mm = grid.y_mm + pitch_variation_mm + edge_roughness_mm * create_noise(rng, grid, 1.5)

    groove_count = int(rng.choice([3, 4, 4, 5]))
    outer_center_mm = tread_width_mm * rng.uniform(0.19, 0.24) * (groove_count / 3) ** 0.75
    centers_mm = [
        float(center_mm + rng.uniform(-2, 2))
        for center_mm in np.linspace(-outer_center_mm, outer_center_mm, groove_count)
    ]
    depth_mm = cut_main_grooves(rng, x_mm, y_mm, centers_mm, pitch_mm)

    rib_edges_mm = [-0.54 * tread_width_mm, *centers_mm, 0.54 * tread_width_mm]
    for rib_index, (left_mm, right_mm) in enumerate(pairwise(rib_edges_mm)):
        columns = slice(*np.searchsorted(grid.x_mm[0], [left_mm, right_mm]))
        across = (x_mm[:, columns] - left_mm) / (right_mm - left_mm)
        outward = across if left_mm + right_mm > 0 else 1 - across
        is_shoulder = rib_index in (0, groove_count)
        rib_depth_mm = cut_rib(rng, outward, y_mm[:, columns], pitch_mm, is_shoulder)
        depth_mm[:, columns] = np.maximum(depth_mm[:, columns], rib_depth_mm)
    return depth_mm
