"""A photo of a scene: its surfaces, a background and the camera's response."""

import cv2
import numpy as np
from numpy.typing import NDArray

from training.coin.coin import render_face, render_finger, render_side
from training.coin.rays import create_rays, normalize_vectors
from training.coin.scene import Scene
from training.coin.tread import render_tread
from training.tire.rendering.fields import Field, Grid, blur_field, create_fractal_noise
from training.tire.rendering.shading import GAMMA

FRONT_FINGER_Y_MM = -5.0
REAR_FINGER_Y_MM = 7.0
# A surface this far from the coin is entirely out of focus.
DEFOCUS_DISTANCE_MM = 70


def render_background(rng: np.random.Generator, scene: Scene, grid: Grid) -> Field:
    """Return a tinted, unevenly lit background."""
    clouds = np.exp(rng.uniform(0.1, 0.5) * create_fractal_noise(rng, grid, 0.4))
    return scene.background_albedo * clouds[..., None] * rng.lognormal(0, 0.12, 3)


def apply_defocus(colors: Field, focus_offsets_mm: Field) -> Field:
    """Blur `colors` by their distance from the focal plane. Sharp surfaces do not bleed."""
    defocus = np.clip((focus_offsets_mm / DEFOCUS_DISTANCE_MM) ** 2, 1e-3, 1).astype(np.float32)
    weights, sigma_px = defocus[..., None], colors.shape[1] / 160
    blurred = blur_field(colors * weights, sigma_px) / blur_field(defocus, sigma_px)[..., None]
    return weights * blurred + (1 - weights) * colors


def render_photo(
    rng: np.random.Generator, scene: Scene, width_px: int, height_px: int
) -> NDArray[np.uint8]:
    """Return a BGR photo of `scene`."""
    rays = create_rays(scene, width_px, height_px)
    light = normalize_vectors(np.array([rng.uniform(-1, 1), rng.uniform(-1, -0.2), 0.9]))
    surfaces = [render_tread(rng, scene, rays, light)]
    if scene.has_coin:
        surfaces += [render_side(rng, scene, rays, light), render_face(rng, scene, rays, light)]
    if scene.finger_angle_deg is not None:
        for y_mm in (FRONT_FINGER_Y_MM, REAR_FINGER_Y_MM):
            surfaces.append(render_finger(rng, scene, rays, light, y_mm))

    colors = render_background(rng, scene, Grid(width_px, height_px, width_px))
    distances_mm = np.full((height_px, width_px), np.inf)
    for surface in surfaces:
        is_nearer = surface.distances_mm < distances_mm
        colors[is_nearer] = surface.colors[is_nearer]
        distances_mm[is_nearer] = surface.distances_mm[is_nearer]

    colors = apply_defocus(colors.astype(np.float32), distances_mm - scene.distance_mm)
    pixels = blur_field(1 - np.exp(-rng.uniform(0.9, 1.7) * colors), scene.blur_px) ** (1 / GAMMA)
    pixels += scene.noise * rng.standard_normal(pixels.shape, dtype=np.float32)
    return cv2.cvtColor(np.clip(pixels * 255, 0, 255).astype(np.uint8), cv2.COLOR_RGB2BGR)
