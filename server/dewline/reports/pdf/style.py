"""Fonts, colours and line breaking."""

from functools import cache, lru_cache
from importlib.metadata import distribution

from reportlab.lib.colors import Color, HexColor, Whiter, black, white
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont

# DejaVu Sans covers Latin, Greek and Cyrillic. PDF's built-in fonts cover only Western Latin.
FONT_DIRECTORY = "matplotlib/mpl-data/fonts/ttf"
REGULAR_FONT = "DejaVuSans"
BOLD_FONT = "DejaVuSans-Bold"
# The proportions of the family's Condensed face.
FONT_WIDTH_PERCENT = 90

TEXT_COLOR = HexColor("#12201A")
SECONDARY_COLOR = HexColor("#4C5D55")
RULE_COLOR = HexColor("#DCE4DF")
TINT_STRENGTH = 0.14
# The tint of a colour with less contrast on white than this is invisible on paper.
MIN_TINTED_COLOR_CONTRAST = 2


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, BOLD_FONT):
        path = distribution("matplotlib").locate_file(f"{FONT_DIRECTORY}/{name}.ttf")
        registerFont(TTFont(name, str(path)))


def calculate_luminance(color: Color) -> float:
    """Return the WCAG relative luminance."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in color.rgb()
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def calculate_contrast(first: Color, second: Color) -> float:
    darker, lighter = sorted([calculate_luminance(first), calculate_luminance(second)])
    return (lighter + 0.05) / (darker + 0.05)


def choose_text_color(background: Color) -> Color:
    return max(white, black, key=lambda color: calculate_contrast(color, background))


def build_tint(color: Color) -> Color:
    if calculate_contrast(color, white) < MIN_TINTED_COLOR_CONTRAST:
        return RULE_COLOR
    return Whiter(color, TINT_STRENGTH)


def measure_text(text: str, font_name: str, font_size: float) -> float:
    return float(stringWidth(text, font_name, font_size) * FONT_WIDTH_PERCENT / 100)


def break_long_line(line: str, font_name: str, font_size: float, width: float) -> list[str]:
    if measure_text(line, font_name, font_size) <= width:
        return [line]
    parts = [""]
    for character in line:
        if measure_text(parts[-1] + character, font_name, font_size) > width:
            parts.append("")
        parts[-1] += character
    return parts


@lru_cache(maxsize=8192)
def wrap_text(text: str, font_name: str, font_size: float, width: float) -> list[str]:
    """Break text between words, and inside any word that is wider than width."""
    lines = simpleSplit(
        " ".join(text.split()), font_name, font_size, width * 100 / FONT_WIDTH_PERCENT
    )
    return [part for line in lines for part in break_long_line(line, font_name, font_size, width)]
