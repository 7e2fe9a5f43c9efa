"""Prepares PP-OCRv4's recognizer: simplifies its graph, prunes classes, exposes features."""

from pathlib import Path

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper

INPUT_NAME = "x"
FEATURES_NAME = "features"
LATIN_OUTPUT_NAME = "latin"
FEATURE_COUNT = 960
LATIN_ALPHABET = " 0123456789.,:;-/()<%*abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ"

POOLED_FEATURES_NAME = "p2o.AveragePool.1"
# The input of this convolution has 240 channels on 12 rows. It keeps stroke details that the last
# layer, which was never trained on Cyrillic, has no reason to keep.
MIDDLE_CONVOLUTION_INDEX = 21

type Weights = dict[str, NDArray[np.float32]]


def matches_operators(nodes: list[NodeProto], index: int, operators: list[str]) -> bool:
    return [node.op_type for node in nodes[index : index + len(operators)]] == operators


def get_scalar_affine(
    nodes: list[NodeProto], index: int, weights: Weights
) -> tuple[float, float] | None:
    """Returns (scale, offset) when the nodes at `index` compute scale * x + offset."""
    if not matches_operators(nodes, index, ["Mul", "Add"]) or nodes[index].input[0] not in weights:
        return None
    return weights[nodes[index].input[0]].item(), weights[nodes[index + 1].input[1]].item()


def simplify_nodes(nodes: list[NodeProto], weights: Weights) -> list[NodeProto]:
    """Rewrites scalar arithmetic into operators that ONNX Runtime runs in its blocked layout."""
    simplified: list[NodeProto] = []
    channel_count = 0
    index = 0
    while index < len(nodes):
        node = nodes[index]
        if affine := get_scalar_affine(nodes, index, weights):
            scale, offset = affine
            output = nodes[index + 1].output[0]
            if simplified[-1].op_type == "Conv":
                _, kernel_name, bias_name = simplified[-1].input
                weights[kernel_name] = weights[kernel_name] * scale
                weights[bias_name] = weights[bias_name] * scale + offset
                simplified[-1].output[0] = output
            else:
                parameters = {"scale": scale, "offset": offset, "mean": 0, "variance": 1}
                for name, value in parameters.items():
                    weights[f"{output}.{name}"] = np.full(channel_count, value, np.float32)
                inputs = [node.input[1], *(f"{output}.{name}" for name in parameters)]
                simplified.append(
                    helper.make_node("BatchNormalization", inputs, [output], epsilon=0.0)
                )
            index += 2
        elif matches_operators(nodes, index, ["Add", "Clip", "Mul", "Div"]):
            source, output = node.input[0], nodes[index + 3].output[0]
            simplified += [
                helper.make_node("HardSigmoid", [source], [f"{output}.gate"], alpha=1 / 6),
                helper.make_node("Mul", [source, f"{output}.gate"], [output]),
            ]
            index += 4
        else:
            if node.op_type == "Conv":
                channel_count = len(weights[node.input[1]])
            simplified.append(node)
            index += 1
    return simplified


def prune_classes(nodes: list[NodeProto], weights: Weights, dictionary_path: Path) -> None:
    """Keeps the blank and LATIN_ALPHABET out of the classifier's 6,625 mostly Chinese classes."""
    characters = [*dictionary_path.read_text(encoding="utf-8").splitlines(), " "]
    class_indexes = [0, *(characters.index(character) + 1 for character in LATIN_ALPHABET)]
    projection, bias, softmax = nodes[-3:]
    for name in (projection.input[1], bias.input[1]):
        weights[name] = weights[name][..., class_indexes]
    softmax.output[0] = LATIN_OUTPUT_NAME


def create_feature_nodes(nodes: list[NodeProto]) -> list[NodeProto]:
    convolutions = [node for node in nodes if node.op_type == "Conv"]
    middle_name = convolutions[MIDDLE_CONVOLUTION_INDEX].input[0]
    return [
        helper.make_node(
            "AveragePool", [middle_name], ["middle"], kernel_shape=[6, 2], strides=[6, 2]
        ),
        helper.make_node("Split", ["middle"], ["upper", "lower"], axis=2),
        helper.make_node("Concat", [POOLED_FEATURES_NAME, "upper", "lower"], ["stacked"], axis=1),
        helper.make_node("Squeeze", ["stacked"], [FEATURES_NAME], axes=[2]),
    ]


def load_base_model(assets_directory: Path) -> onnx.ModelProto:
    """Returns a model from (batch, 3, 48, width) to Latin probabilities and frame features."""
    model = onnx.load(assets_directory / "ch_PP-OCRv4_rec_infer.onnx")
    weights = {
        node.output[0]: numpy_helper.to_array(node.attribute[0].t)
        for node in model.graph.node
        if node.op_type == "Constant"
    }
    nodes = simplify_nodes(
        [node for node in model.graph.node if node.op_type != "Constant"], weights
    )
    prune_classes(nodes, weights, assets_directory / "ppocr_keys_v1.txt")
    nodes += create_feature_nodes(nodes)

    shapes = {
        INPUT_NAME: ["batch", 3, 48, "width"],
        LATIN_OUTPUT_NAME: ["batch", "frame", len(LATIN_ALPHABET) + 1],
        FEATURES_NAME: ["batch", FEATURE_COUNT, "frame"],
    }
    graph_input, *graph_outputs = (
        helper.make_tensor_value_info(name, TensorProto.FLOAT, shape)
        for name, shape in shapes.items()
    )
    used_names = {name for node in nodes for name in node.input}
    initializers = [
        numpy_helper.from_array(value, name)
        for name, value in weights.items()
        if name in used_names
    ]
    graph = helper.make_graph(nodes, "label_recognizer", [graph_input], graph_outputs, initializers)
    return helper.make_model(graph, opset_imports=model.opset_import, ir_version=model.ir_version)
