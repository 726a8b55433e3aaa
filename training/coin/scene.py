"""The parameters of a coin photo.

World coordinates are in mm: x runs along the coin's groove, y away from the camera and z upward.
The origin lies on the top edge of the groove's near wall, in front of the coin's center.
"""

import math
from dataclasses import dataclass

import numpy as np

Color = tuple[float, float, float]

# Linear RGB albedos.
SILVER: Color = (0.56, 0.57, 0.58)
BRASS: Color = (0.62, 0.46, 0.15)
COPPER: Color = (0.58, 0.25, 0.12)
METAL_COLORS = (SILVER, SILVER, BRASS, COPPER)
LIGHT_SKIN: Color = (0.66, 0.39, 0.29)
DARK_SKIN: Color = (0.2, 0.1, 0.06)
COIN_DIAMETERS_MM = (19.05, 21.21, 22.25, 23.25, 24.26, 25.0, 25.75, 26.5)


@dataclass(frozen=True)
class Scene:
    """A coin, its groove, the fingers that hold it and the camera."""

    depth_mm: float
    diameter_mm: float = 24.26
    has_coin: bool = True
    ring_color: Color = SILVER
    core_color: Color = SILVER
    # The strength of the stains on the coin, in natural-log units of albedo.
    tarnish: float = 0.07
    # Below 1, a polished face mirrors dark surroundings, and only its relief glints.
    face_brightness: float = 1.0
    # The distance from the near wall's top edge to the coin's face.
    gap_mm: float = 0.7
    lean_deg: float = 0.0
    rubber_albedo: float = 0.04
    rubber_mottling: float = 0.14
    background_albedo: float = 0.1
    # Clockwise from the top of the coin; None when the coin stands unaided.
    finger_angle_deg: float | None = None
    # The fraction of the coin's radius that the fingertip covers.
    finger_overlap: float = 0.45
    skin_color: Color = LIGHT_SKIN
    distance_mm: float = 130.0
    elevation_deg: float = 11.0
    azimuth_deg: float = 6.0
    roll_deg: float = 2.0
    # The coin's diameter, and its center's offset from the photo's, in fractions of the width.
    coin_fraction: float = 0.36
    coin_offset: tuple[float, float] = (0.0, 0.0)
    blur_px: float = 0.6
    noise: float = 0.006


def draw_scene(rng: np.random.Generator) -> Scene:
    """Return a random scene, framed as the guide frame's crop."""
    ring_color, other_color = (METAL_COLORS[index] for index in rng.integers(4, size=2))
    red, green, blue = DARK_SKIN + np.subtract(LIGHT_SKIN, DARK_SKIN) * rng.beta(2, 1)
    return Scene(
        depth_mm=round(rng.uniform(0.8, 8.5), 2),
        diameter_mm=float(rng.choice(COIN_DIAMETERS_MM)),
        ring_color=ring_color,
        core_color=other_color if rng.random() < 0.3 else ring_color,
        tarnish=rng.uniform(0.03, 0.35),
        face_brightness=rng.uniform(0.06, 0.4) if rng.random() < 0.3 else 1.0,
        gap_mm=rng.uniform(0.3, 2.2),
        lean_deg=rng.normal(0, 3),
        rubber_albedo=rng.uniform(0.025, 0.12),
        rubber_mottling=rng.uniform(0.03, 0.45),
        background_albedo=math.exp(rng.uniform(-4, -0.3)),
        finger_angle_deg=rng.uniform(-65, 65) if rng.random() < 0.85 else None,
        finger_overlap=rng.uniform(0.2, 0.9),
        skin_color=(red, green, blue),
        distance_mm=rng.uniform(90, 180),
        elevation_deg=rng.uniform(3, 18),
        azimuth_deg=rng.uniform(-20, 20),
        roll_deg=rng.uniform(-14, 14),
        coin_fraction=rng.uniform(0.35, 0.6),
        coin_offset=(rng.uniform(-0.09, 0.09), rng.uniform(-0.09, 0.09)),
        blur_px=rng.uniform(0.5, 1.6),
        noise=rng.uniform(0.003, 0.025),
    )
