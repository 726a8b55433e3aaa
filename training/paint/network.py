"""The detector: EfficientNet-Lite0, a light feature pyramid and a dense stride-8 head."""

from pathlib import Path

import keras
from keras import layers, ops

from training.paint.backbone import NORMALIZATION_MOMENTUM, build_backbone
from training.paint.targets import HEATMAP_COUNT

FROZEN_BLOCK_COUNT = 6
PYRAMID_CHANNEL_COUNT = 96
HEAD_CHANNEL_COUNT = 48
DROPOUT_RATE = 0.1
INITIAL_HEATMAP_LOGIT = -3.0
INITIAL_LOG_DISTANCE = 1.3


def apply_convolution(
    inputs: keras.KerasTensor, name: str, channel_count: int, kernel_size: int = 1, stride: int = 1
) -> keras.KerasTensor:
    convolution = layers.Conv2D(
        channel_count, kernel_size, stride, "same", use_bias=False, name=name
    )
    normalization = layers.BatchNormalization(
        momentum=NORMALIZATION_MOMENTUM, name=f"{name}_normalization"
    )
    return layers.ReLU()(normalization(convolution(inputs)))


def predict_map(
    inputs: keras.KerasTensor, name: str, channel_count: int, bias: float = 0.0
) -> keras.KerasTensor:
    return layers.Conv2D(
        channel_count,
        1,
        kernel_initializer=keras.initializers.RandomNormal(stddev=0.01),
        bias_initializer=keras.initializers.Constant(bias),
        name=name,
    )(inputs)


def upsample_features(inputs: keras.KerasTensor) -> keras.KerasTensor:
    return layers.UpSampling2D(interpolation="bilinear")(inputs)


def build_detector(backbone_path: Path) -> keras.Model:
    """Returns a model of RGB images in [-1, 1] whose sides are multiples of 32 px.

    Each cell predicts `heatmap_logits`, the `distances` in cells to the left, top, right and bottom
    of its box, and that box's IoU with the truth (`quality_logits`). `mask_logits` tell whether it
    lies inside the outline of each kind of damage.
    """
    images = keras.Input((None, None, 3))
    backbone = build_backbone(backbone_path, [2, 4, 7, 10, 14], FROZEN_BLOCK_COUNT)
    detail, fine, early_middle, late_middle, coarse = backbone(images)
    middle = layers.SpatialDropout2D(DROPOUT_RATE)(ops.concatenate([early_middle, late_middle], -1))
    coarse = layers.SpatialDropout2D(DROPOUT_RATE)(coarse)

    scene = layers.GlobalAveragePooling2D(keepdims=True)(
        apply_convolution(coarse, "scene", PYRAMID_CHANNEL_COUNT)
    )
    pyramid = apply_convolution(coarse, "coarse", PYRAMID_CHANNEL_COUNT)
    pyramid += predict_map(scene, "scene_offset", PYRAMID_CHANNEL_COUNT)
    pyramid += apply_convolution(pyramid, "coarse_context", PYRAMID_CHANNEL_COUNT, 3)
    pyramid = upsample_features(pyramid)
    pyramid += apply_convolution(middle, "middle", PYRAMID_CHANNEL_COUNT)
    pyramid += apply_convolution(pyramid, "middle_context", PYRAMID_CHANNEL_COUNT, 3)
    head = upsample_features(apply_convolution(pyramid, "reduction", HEAD_CHANNEL_COUNT, 3))
    head += apply_convolution(fine, "fine", HEAD_CHANNEL_COUNT)
    # Stride 4 gives thin scratches a trainable path around the frozen stride-8 features.
    head += apply_convolution(detail, "detail", HEAD_CHANNEL_COUNT, 3, stride=2)
    head = apply_convolution(head, "head", HEAD_CHANNEL_COUNT, 3)

    outputs = {
        "heatmap_logits": predict_map(head, "heatmap_logits", HEATMAP_COUNT, INITIAL_HEATMAP_LOGIT),
        "distances": ops.exp(predict_map(head, "log_distances", 4, INITIAL_LOG_DISTANCE)),
        "quality_logits": predict_map(head, "quality_logits", 1),
        "mask_logits": predict_map(head, "mask_logits", HEATMAP_COUNT, INITIAL_HEATMAP_LOGIT),
    }
    return keras.Model(images, outputs)
