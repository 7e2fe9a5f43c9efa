"""Fit the region embedding and write the trained model as one ONNX file."""

import argparse
from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper

from plate.embedding import collect_region_pairs, fit_embedding
from plate.inference import INPUT_SIZE, PlateModel
from plate.train import ViewCache

MIN_QUANTIZED_SIZE = 20_000
INT8_MAX = 127


def quantize_weights(graph: onnx.GraphProto) -> None:
    """Store large weights as int8 with a scale for each index of their first axis.

    The runtime folds each added Cast and Mul at load time and computes in float32.
    """
    for initializer in list(graph.initializer):
        values = numpy_helper.to_array(initializer)
        if values.dtype != np.float32 or values.size < MIN_QUANTIZED_SIZE:
            continue
        maxima = np.abs(values).max(axis=tuple(range(1, values.ndim)), keepdims=True)
        scales = np.maximum(maxima, 1e-12) / INT8_MAX
        integers = np.round(values / scales).astype(np.int8)
        name = initializer.name
        integer_name, float_name, scale_name = f"{name}.int8", f"{name}.float", f"{name}.scale"
        initializer.CopyFrom(numpy_helper.from_array(integers, integer_name))
        graph.initializer.append(numpy_helper.from_array(scales, scale_name))
        graph.node.insert(0, helper.make_node("Mul", [float_name, scale_name], [name]))
        graph.node.insert(
            0, helper.make_node("Cast", [integer_name], [float_name], to=onnx.TensorProto.FLOAT)
        )


def export_model(model: PlateModel, output_path: Path) -> None:
    """Write `model` to `output_path`."""
    torch.onnx.export(
        model,
        (torch.zeros(INPUT_SIZE, INPUT_SIZE, 3, dtype=torch.uint8),),
        output_path,
        input_names=["pixels"],
        output_names=["probabilities", "embeddings", "foodSceneProbability"],
        opset_version=17,
        dynamo=False,
    )
    exported_model = onnx.load(output_path)
    quantize_weights(exported_model.graph)
    onnx.checker.check_model(exported_model)
    onnx.save(exported_model, output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    model = PlateModel(arguments.work_directory)
    pairs = collect_region_pairs(model, ViewCache(arguments.work_directory))
    model.embedding.load_state_dict(fit_embedding(pairs))
    export_model(model, arguments.output_path)


if __name__ == "__main__":
    main()
