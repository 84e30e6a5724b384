"""Blocks of text, broken into lines and drawn."""

from collections.abc import Sequence
from typing import NamedTuple

from reportlab.lib.colors import Color
from reportlab.pdfgen.canvas import Canvas

from dewline.reports.pdf.style import FONT_WIDTH_PERCENT, measure_text, wrap_text

LINE_HEIGHT_RATIO = 1.3


class TextStyle(NamedTuple):
    font_name: str
    font_size: float
    color: Color


class Line(NamedTuple):
    text: str
    style: TextStyle


def build_lines(text: str | None, style: TextStyle, width: float) -> list[Line]:
    parts = wrap_text(text or "", style.font_name, style.font_size, width)
    return [Line(part, style) for part in parts]


def measure_height(lines: Sequence[Line]) -> float:
    return sum(line.style.font_size for line in lines) * LINE_HEIGHT_RATIO


def draw_lines(
    canvas: Canvas, lines: Sequence[Line], *, x: float, top: float, is_right_aligned: bool = False
) -> None:
    """Draw lines downwards from top. x is their left edge, or their right edge when aligned so."""
    block = canvas.beginText()
    block.setHorizScale(FONT_WIDTH_PERCENT)
    current_style = None
    for text, style in lines:
        if style is not current_style:
            block.setFont(style.font_name, style.font_size)
            block.setFillColor(style.color)
            current_style = style
        indent = measure_text(text, style.font_name, style.font_size) if is_right_aligned else 0
        block.setTextOrigin(x - indent, top - style.font_size)
        block.textLine(text)
        top -= style.font_size * LINE_HEIGHT_RATIO
    canvas.drawText(block)
