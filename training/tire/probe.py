"""Linear models on the frozen backbone's mean activations, for tread, blur and depth."""

from typing import NamedTuple

import keras
import numpy as np
import tensorflow as tf
from keras import layers
from numpy.typing import NDArray
from sklearn.linear_model import LogisticRegression, Ridge
from sklearn.utils.class_weight import compute_sample_weight

from training.common.backbone import Weights, apply_block
from training.common.convolution import FoldedConvolution
from training.tire.examples import LOW_READING_SCALE, TREAD_CATEGORIES
from training.tire.network import STEM_BLOCK_COUNT, STEM_OUTPUT_SHAPE
from training.tire.views import Views

LAST_BLOCK_INDEX = 10
LOGISTIC_PENALTY = 30.0
RIDGE_PENALTY = 10_000.0
# Keeps standardization from amplifying channels that are almost constant.
DEVIATION_FLOOR = 0.02


class ProbeOutputs(NamedTuple):
    """The columns of a probe's output, in order."""

    tread_logits: tf.Tensor
    blur_logits: tf.Tensor
    mean_depths_mm: tf.Tensor


def build_probe_backbone(weights: Weights) -> keras.Model:
    """Return the frozen model from the stem's features to each depthwise channel's mean."""
    stem_features = keras.Input(STEM_OUTPUT_SHAPE)
    features = stem_features
    for block_index in range(STEM_BLOCK_COUNT, LAST_BLOCK_INDEX + 1):
        features = apply_block(features, weights, block_index, is_trainable=False)
    means = [
        layers.GlobalAveragePooling2D()(layer.output)
        for layer in keras.Model(stem_features, features).layers
        if isinstance(layer, FoldedConvolution) and layer.is_depthwise
    ]
    return keras.Model(stem_features, layers.Concatenate()(means))


def fit_probe(
    backbone: keras.Model,
    activations: NDArray[np.float16],
    views: Views,
    excluded_fold: int | None,
) -> keras.Model:
    """Return `backbone` with linear `ProbeOutputs`, fitted to its `activations` on `views`."""
    inputs = activations.astype(np.float32)
    means, deviations = inputs.mean(axis=0), inputs.std(axis=0) + DEVIATION_FLOOR
    inputs = (inputs - means) / deviations

    is_included = views.folds != excluded_fold
    is_tread = np.isin(views.categories, TREAD_CATEGORIES)
    min_mm, max_mm = views.depth_ranges_mm.T
    readings_mm = np.where(views.is_low_reading, LOW_READING_SCALE * min_mm, min_mm)
    is_measured = is_included & (min_mm == max_mm) & ~views.is_blurred

    def fit_classifier(labels: NDArray[np.bool_], mask: NDArray[np.bool_]) -> LogisticRegression:
        category_weights = compute_sample_weight("balanced", views.categories[mask])
        classifier = LogisticRegression(C=1 / LOGISTIC_PENALTY, tol=2e-4, max_iter=300)
        return classifier.fit(inputs[mask], labels[mask], category_weights)

    models = (
        fit_classifier(is_tread, is_included),
        fit_classifier(views.is_blurred, is_included & is_tread),
        Ridge(RIDGE_PENALTY).fit(inputs[is_measured], readings_mm[is_measured]),
    )
    head = layers.Dense(len(models))
    outputs = head((backbone.output - means) / deviations)
    kernel = np.vstack([model.coef_ for model in models]).T
    head.set_weights([kernel, np.hstack([model.intercept_ for model in models])])
    return keras.Model(backbone.input, outputs)
