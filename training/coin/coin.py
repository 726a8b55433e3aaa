"""The coin, with an invented design, and the fingers that hold it."""

import math

import cv2
import numpy as np
from scipy.spatial.transform import Rotation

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

TEXTURE_SIZE_PX = 600
# The face's coordinates are fractions of the coin's radius, which `Grid` takes as its millimeter.
FACE_GRID = Grid(TEXTURE_SIZE_PX, TEXTURE_SIZE_PX, TEXTURE_SIZE_PX / 2)
LEGEND = "TREAD * DEPTH * SAMPLE * COIN * "
FONT = cv2.FONT_HERSHEY_TRIPLEX
CORE_RADIUS = 0.7
THICKNESS_MM = 1.8
SLICE_COUNT = 4
FINGER_SEMI_AXES_MM = np.array([8.5, 6.0, 24.0])


def draw_text(text: str, width_px: int, height_px: int) -> Field:
    """Return a mask that `text` fills."""
    (text_width_px, text_height_px), _ = cv2.getTextSize(text, FONT, 4, 9)
    mask = np.zeros((text_height_px + 32, text_width_px), np.float32)
    cv2.putText(mask, text, (0, text_height_px + 12), FONT, 4, 1.0, 9)
    return cv2.resize(mask, (width_px, height_px), interpolation=cv2.INTER_AREA)


def create_relief(rng: np.random.Generator) -> Field:
    """Return the face's height in [0, 1]: a raised border, a legend, beads and a numeral."""
    radii = np.hypot(FACE_GRID.x_mm, FACE_GRID.y_mm)
    angles = np.arctan2(FACE_GRID.x_mm, -FACE_GRID.y_mm)
    border = np.clip((radii - rng.uniform(0.9, 0.95)) * 90, 0, 1)
    bevel = np.clip((radii - 0.975) * 40, 0, 1)
    legend_grid = Grid(1500, 52, 1)
    legend = sample_field(
        draw_text(LEGEND, legend_grid.width_px, legend_grid.height_px),
        legend_grid,
        angles / math.tau * legend_grid.width_px,
        np.clip((0.8 - radii) * FACE_GRID.px_per_mm, -26, 25),
    )
    beads = np.hypot((radii - 0.66) * 45, np.sin(angles * 32) * 0.9) < 0.6
    numeral = np.pad(draw_text(str(rng.choice([10, 25, 50])), 280, 260), [(170, 170), (160, 160)])
    relief = border - bevel + 0.6 * (legend + beads) + 1.2 * blur_field(numeral, 2)
    return blur_field(relief.astype(np.float32), 1.3)


def intersect_slice(scene: Scene, rays: Rays, offset_mm: float) -> tuple[Field, Field, Field]:
    """Return the distances to the plane `offset_mm` behind the face, and the face coordinates."""
    lean = Rotation.from_euler("x", -scene.lean_deg, degrees=True)
    _, normal, up = lean.as_matrix().T.astype(np.float32)
    center = get_coin_center(scene)
    distances_mm = ((center - rays.origin) @ normal + offset_mm) / (rays.directions @ normal)
    offsets = (rays.compute_points(distances_mm) - center) / (scene.diameter_mm / 2)
    return distances_mm, offsets[..., 0], -(offsets @ up)


def render_face(rng: np.random.Generator, scene: Scene, rays: Rays, light: Field) -> Surface:
    """Return the coin's face, turned by a random angle."""
    distances_mm, x, y = intersect_slice(scene, rays, 0)
    center_px = (TEXTURE_SIZE_PX / 2, TEXTURE_SIZE_PX / 2)
    rotation = cv2.getRotationMatrix2D(center_px, rng.normal(0, 25), 1)
    relief = cv2.warpAffine(create_relief(rng), rotation, (TEXTURE_SIZE_PX, TEXTURE_SIZE_PX))
    slope_down, slope_right = np.gradient(relief * rng.uniform(3, 6))
    highlights = slope_down * light[2] - slope_right * light[0]
    recesses = np.maximum(blur_field(relief, 7) - relief, 0)
    stains = scene.tarnish * create_fractal_noise(rng, FACE_GRID, 0.35)
    sheen = rng.normal(0, 0.25) * FACE_GRID.x_mm - rng.uniform(0, 0.35) * FACE_GRID.y_mm
    grain = 0.04 * create_noise(rng, FACE_GRID, 0.008)
    shading = np.exp(1.6 * highlights - 1.5 * recesses + stains + sheen + grain)
    glints = np.clip(2 * np.hypot(slope_down, slope_right) + highlights - 0.5, 0, 1)
    shading *= scene.face_brightness + (1 - scene.face_brightness) * glints

    radii = np.hypot(x, y)
    albedo = np.where(radii[..., None] < CORE_RADIUS, scene.core_color, scene.ring_color)
    radiance = rng.uniform(0.35, 1) * sample_field(shading, FACE_GRID, x, y)
    return Surface(np.where(radii <= 1, distances_mm, np.inf), albedo * radiance[..., None])


def render_side(rng: np.random.Generator, scene: Scene, rays: Rays, light: Field) -> Surface:
    """Return the coin's reeded side, as a stack of slices."""
    distances_mm = np.full(rays.directions.shape[:2], np.inf)
    for offset_mm in np.linspace(THICKNESS_MM, THICKNESS_MM / SLICE_COUNT, SLICE_COUNT).tolist():
        slice_distances_mm, x, y = intersect_slice(scene, rays, offset_mm)
        distances_mm = np.where(np.hypot(x, y) <= 1, slice_distances_mm, distances_mm)
    reeding = 1 + 0.3 * np.sin(110 * np.arctan2(y, x))
    lighting = 0.25 + 0.6 * np.maximum(x * light[0] - y * light[2], 0)
    radiance = rng.uniform(0.5, 1.1) * reeding * lighting
    return Surface(distances_mm, radiance[..., None] * scene.ring_color)


def render_finger(
    rng: np.random.Generator, scene: Scene, rays: Rays, light: Field, y_mm: float
) -> Surface:
    """Return an ellipsoid that points at the coin's center, `y_mm` behind its face."""
    angle_deg = (scene.finger_angle_deg or 0) + rng.normal(0, 6)
    axes = Rotation.from_euler("y", angle_deg, degrees=True).as_matrix()
    tip_distance_mm = scene.diameter_mm / 2 * (1 - scene.finger_overlap)
    center = get_coin_center(scene) + axes @ [0, y_mm, tip_distance_mm + FINGER_SEMI_AXES_MM[2]]
    local_rays = Rays((rays.origin - center) @ axes, rays.directions @ axes)
    quadratic = FINGER_SEMI_AXES_MM**-2
    distances_mm = intersect_quadric(*local_rays, quadratic, np.array([0, 0, 0, -1]))
    points = local_rays.compute_points(np.nan_to_num(distances_mm, posinf=0))
    normals = normalize_vectors(points * quadratic) @ axes.T
    radiance = 0.35 + 0.15 * normals[..., 2] + 0.6 * np.maximum(normals @ light, 0)
    return Surface(distances_mm, radiance[..., None] * scene.skin_color)
