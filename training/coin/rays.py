"""Camera rays, and the surface that each of them hits."""

import math
from typing import NamedTuple

import numpy as np
from scipy.spatial.transform import Rotation

from training.coin.scene import Scene
from training.tire.rendering.fields import Field


class Rays(NamedTuple):
    """The camera's position, and one unit direction per pixel, of shape (height, width, 3)."""

    origin: Field
    directions: Field

    def compute_points(self, distances_mm: Field) -> Field:
        """Return the point at each ray's distance."""
        return self.origin + self.directions * distances_mm[..., None]


class Surface(NamedTuple):
    """Each ray's distance to an object, infinite for a miss, and the linear RGB that it sees."""

    distances_mm: Field
    colors: Field


def normalize_vectors(vectors: Field) -> Field:
    """Scale `vectors` to unit length along their last axis."""
    return vectors / np.sqrt(np.einsum("...i,...i", vectors, vectors))[..., None]


def get_coin_center(scene: Scene) -> Field:
    """Return the center of the face of a coin that stands on the groove's floor."""
    height_mm = scene.diameter_mm / 2 - scene.depth_mm
    y_mm = scene.gap_mm + height_mm * math.tan(math.radians(scene.lean_deg))
    return np.array([0, y_mm, height_mm], np.float32)


def create_rays(scene: Scene, width_px: int, height_px: int) -> Rays:
    """Return the rays of a camera that is `elevation_deg` above the tread's edge."""
    orbit = Rotation.from_euler("xz", [-scene.elevation_deg, scene.azimuth_deg], degrees=True)
    origin = orbit.apply([0, -scene.distance_mm, 0])
    to_coin = get_coin_center(scene) - origin
    forward = normalize_vectors(to_coin)
    level_right = normalize_vectors(np.cross(forward, [0, 0, 1]))
    right = Rotation.from_rotvec(forward * scene.roll_deg, degrees=True).apply(level_right)
    down = np.cross(forward, right)

    view_width = scene.diameter_mm / scene.coin_fraction / np.linalg.norm(to_coin)
    columns = (np.arange(width_px) + 0.5 - width_px / 2) / width_px - scene.coin_offset[0]
    rows = (np.arange(height_px) + 0.5 - height_px / 2) / width_px - scene.coin_offset[1]
    offsets = columns[None, :, None] * right + rows[:, None, None] * down
    directions = normalize_vectors((forward + view_width * offsets).astype(np.float32))
    return Rays(origin.astype(np.float32), directions)


def intersect_quadric(origin: Field, directions: Field, quadratic: Field, linear: Field) -> Field:
    """Return the distance at which each ray enters `quadratic` · p² + `linear` · (p, 1) < 0."""
    a = directions**2 @ quadratic
    half_b = directions @ (quadratic * origin + linear[:3] / 2)
    c = origin**2 @ quadratic + origin @ linear[:3] + linear[3]
    discriminant = half_b**2 - a * c
    is_hit = (discriminant > 0) & (half_b < 0)
    denominator = np.where(is_hit, np.sqrt(np.abs(discriminant)) - half_b, 1)
    return np.where(is_hit, c / denominator, np.inf).astype(np.float32)
