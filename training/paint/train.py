"""Trains the paint model, resuming from the last checkpoint, and exports paint.tflite."""

import cv2
import keras
import tensorflow as tf

from training.common.arguments import add_backbone_argument, create_argument_parser
from training.common.export import export_tflite
from training.paint.car_classifier import train_car_classifier
from training.paint.dataset import load_photos
from training.paint.inference import build_inference_model
from training.paint.network import build_detector
from training.paint.schedule import Schedule
from training.paint.trainer import SHARD_COUNT, DetectorTrainer


def main() -> None:
    parser = create_argument_parser(__doc__)
    add_backbone_argument(parser)
    parser.add_argument(
        "--constant-step-count",
        type=int,
        default=Schedule.constant_step_count,
        help="steps before the learning rate decays; raise it to extend (default: %(default)s)",
    )
    parser.add_argument(
        "--decay-step-count",
        type=int,
        default=Schedule.decay_step_count,
        help="steps of the decay (default: %(default)s)",
    )
    arguments = parser.parse_args()

    cv2.setNumThreads(1)
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(SHARD_COUNT)
    keras.utils.set_random_seed(arguments.seed)
    photos = load_photos(arguments.dataset_directory, "train", arguments.licence_tiers)

    detector = build_detector(arguments.backbone_path)
    schedule = Schedule(arguments.constant_step_count, arguments.decay_step_count)
    DetectorTrainer(detector, photos, schedule, arguments.seed).run_training(
        arguments.output_directory / "checkpoints"
    )
    car_classifier = train_car_classifier(arguments.backbone_path, photos, arguments.seed)
    model = build_inference_model(detector, car_classifier)
    export_tflite(model, arguments.output_directory / "paint.tflite", float16_weights=True)


if __name__ == "__main__":
    main()
