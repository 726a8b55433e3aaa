"""Tells cars from other photos with logistic regression on frozen ImageNet features.

The detector's own features do not serve: fine-tuning on cars forgets every other object.
"""

from pathlib import Path

import keras
import numpy as np
from numpy.random import Generator
from sklearn.linear_model import LogisticRegression

from training.paint.augmentation import crop_photo, draw_log_uniform, vary_color, vary_quality
from training.paint.backbone import build_backbone
from training.paint.dataset import NON_CAR_SOURCE, Photo
from training.paint.sampling import ExampleSampler
from training.paint.schedule import COARSE_STAGE
from training.paint.textures import generate_abstract_image

CLASSIFIER_INPUT_SIZE = COARSE_STAGE.crop_size
FEATURE_BLOCK_INDEX = 14
CAR_EXAMPLE_COUNT = 2000
NON_CAR_EXAMPLE_COUNT = 500
ABSTRACT_IMAGE_SHARE = 0.2
BATCH_COUNT = 250
INVERSE_REGULARIZATION = 0.005


def draw_non_car(non_car_photos: list[Photo], rng: Generator) -> np.ndarray:
    if rng.random() < ABSTRACT_IMAGE_SHARE:
        photo = Photo(generate_abstract_image(2 * CLASSIFIER_INPUT_SIZE, rng), NON_CAR_SOURCE)
    else:
        photo = non_car_photos[rng.integers(len(non_car_photos))]
    extent = draw_log_uniform(rng, 0.4, 1.2)
    pixels = crop_photo(photo, rng.random(2), extent, CLASSIFIER_INPUT_SIZE, rng).pixels
    return vary_quality(vary_color(pixels, rng, keeps_hue=False), rng)


def train_car_classifier(backbone_path: Path, photos: list[Photo], seed: int) -> keras.Model:
    """Returns a model from RGB images in [-1, 1] to the probability that they show a car."""
    rng = np.random.default_rng(seed)
    sampler = ExampleSampler(photos)
    non_car_photos = [photo for photo in photos if photo.source == NON_CAR_SOURCE]
    cars = [sampler.draw_example(COARSE_STAGE, rng).pixels for _ in range(CAR_EXAMPLE_COUNT)]
    non_cars = [draw_non_car(non_car_photos, rng) for _ in range(NON_CAR_EXAMPLE_COUNT)]

    backbone = build_backbone(backbone_path, [FEATURE_BLOCK_INDEX], FEATURE_BLOCK_INDEX + 1)
    extractor = keras.Model(backbone.input, keras.ops.mean(backbone.outputs[0], axis=(1, 2)))
    batches = np.array_split(np.stack(cars + non_cars), BATCH_COUNT)
    features = np.concatenate([extractor.predict_on_batch(batch / 127.5 - 1) for batch in batches])
    deviations = features.std(axis=0)
    regression = LogisticRegression(C=INVERSE_REGULARIZATION, class_weight="balanced", max_iter=500)
    regression.fit(features / deviations, np.arange(len(features)) < len(cars))

    output_layer = keras.layers.Dense(1, activation="sigmoid")
    output_layer.build(features.shape)
    output_layer.set_weights([(regression.coef_ / deviations).T, regression.intercept_])
    return keras.Model(extractor.input, output_layer(extractor.output))
