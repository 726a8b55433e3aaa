"""The training loss. A depth label is a range, so wear classes and measurements share one loss."""

import tensorflow as tf

from training.tire.examples import TREAD_CATEGORIES, Category
from training.tire.network import DEPTH_STEP_MM, DEPTH_THRESHOLDS_MM, BranchOutputs
from training.tire.views import Views

GAUGE_NOISE_MM = 0.2
SMOOTH_L1_RADIUS_MM = 0.3
TREAD_WEIGHT = 2.0
LOW_READING_WEIGHT = 1.0
ZONE_DEPTH_WEIGHT = 0.3
# Only renders have true zone offsets. For real treads, 0 is a prior.
RENDERED_OFFSET_WEIGHT = 2.0
REAL_OFFSET_WEIGHT = 0.3


def compute_smooth_l1(errors_mm: tf.Tensor) -> tf.Tensor:
    """Return each row's mean absolute error, smoothed near 0."""
    return tf.reduce_mean(tf.sqrt(errors_mm**2 + SMOOTH_L1_RADIUS_MM**2), axis=1)


def compute_ordinal_loss(logits: tf.Tensor, min_mm: tf.Tensor, max_mm: tf.Tensor) -> tf.Tensor:
    """Return the cross-entropy of the thresholds below `min_mm` and above `max_mm`."""
    is_exceeded = tf.sigmoid((min_mm - DEPTH_THRESHOLDS_MM) / GAUGE_NOISE_MM)
    is_unreached = tf.sigmoid((DEPTH_THRESHOLDS_MM - max_mm) / GAUGE_NOISE_MM)
    underestimate_loss = is_exceeded * tf.nn.softplus(-logits)
    overestimate_loss = is_unreached * tf.nn.softplus(logits)
    return DEPTH_STEP_MM * tf.reduce_sum(underestimate_loss + overestimate_loss, axis=1)


def compute_zone_loss(depths_mm: tf.Tensor, batch: Views) -> tf.Tensor:
    """Return the loss of the zones' `depths_mm`, and of their offsets from their mean."""
    implied_means_mm = depths_mm - batch.zone_offsets_mm
    min_mm, max_mm = tf.split(batch.depth_ranges_mm, 2, axis=1)
    depth_errors_mm = tf.nn.relu(min_mm - implied_means_mm) + tf.nn.relu(implied_means_mm - max_mm)
    offset_errors_mm = implied_means_mm - tf.reduce_mean(depths_mm, axis=1, keepdims=True)
    is_rendered = batch.categories == Category.RENDERED_TREAD
    offset_weights = tf.where(is_rendered, RENDERED_OFFSET_WEIGHT, REAL_OFFSET_WEIGHT)
    depth_loss = ZONE_DEPTH_WEIGHT * compute_smooth_l1(depth_errors_mm)
    return depth_loss + offset_weights * compute_smooth_l1(offset_errors_mm)


def compute_cross_entropy(labels: tf.Tensor, logits: tf.Tensor) -> tf.Tensor:
    """Return the cross-entropy of `logits` against the boolean `labels`."""
    return tf.nn.sigmoid_cross_entropy_with_logits(tf.cast(labels, tf.float32), logits)


def compute_loss(outputs: BranchOutputs, batch: Views) -> tf.Tensor:
    """Return the mean loss of `batch`. A view without a tread trains only `tread_logits`."""
    is_tread = tf.reduce_any([batch.categories == value for value in TREAD_CATEGORIES], axis=0)
    min_mm, max_mm = tf.split(batch.depth_ranges_mm, 2, axis=1)
    low_reading_loss = compute_cross_entropy(batch.is_low_reading, outputs.low_reading_logits)
    depth_loss = (
        compute_ordinal_loss(outputs.depth_logits, min_mm, max_mm)
        + compute_zone_loss(outputs.zone_depths_mm, batch)
        + LOW_READING_WEIGHT * low_reading_loss
    )
    tread_loss = TREAD_WEIGHT * compute_cross_entropy(is_tread, outputs.tread_logits)
    return tf.reduce_mean(tread_loss + tf.where(is_tread, depth_loss, 0.0))
