"""The pages of a report: the course's letterhead, the footer and the page breaks."""

from dataclasses import dataclass
from pathlib import Path

from PIL import Image
from reportlab import rl_config
from reportlab.lib.colors import HexColor, white
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from dewline.reports.pdf.lines import Line, TextStyle, build_lines, draw_lines, measure_height
from dewline.reports.pdf.style import (
    BOLD_FONT,
    REGULAR_FONT,
    SECONDARY_COLOR,
    choose_text_color,
    register_fonts,
)

# Lengths are in points, measured from the bottom left corner.
MARGIN = 32
GAP = 14
FOOTER_TOP = 30
CONTENT_BOTTOM = 42
LOGO_SIZE = 48
LOGO_PADDING = 4
LOGO_EDGE_PX = 400
MAX_LOGO_ASPECT_RATIO = 2.5
PAGE_COUNT_WIDTH = 18
FOOTER_STYLE = TextStyle(REGULAR_FONT, 7.5, SECONDARY_COLOR)
# PDF forms: drawn once, and referred to by every page.
LETTERHEAD_FORM = "letterhead"
PAGE_COUNT_FORM = "page_count"

# Binary streams are smaller, and faster to write, than the default ASCII85.
rl_config.useA85 = 0


@dataclass(frozen=True)
class Letterhead:
    title: str
    period: str
    course_name: str
    address: str
    brand_color: str
    logo_path: Path | None
    author_name: str
    footer: str


class PageWriter:
    """top is the position of the next content on the current page."""

    def __init__(self, letterhead: Letterhead, page_size: tuple[float, float]) -> None:
        register_fonts()
        self.canvas = Canvas(None, pagesize=page_size, initialFontName=REGULAR_FONT)
        self.canvas.setTitle(f"{letterhead.title}, {letterhead.period}")
        self.canvas.setAuthor(letterhead.author_name)
        self.canvas.setSubject(letterhead.course_name)
        self.canvas.setCreator("Dewline")
        self.page_width, self.page_height = page_size
        self.content_width = self.page_width - 2 * MARGIN
        self.brand_color = HexColor(letterhead.brand_color)

        self.canvas.beginForm(LETTERHEAD_FORM)
        self.content_top = self.page_height - self.draw_letterhead(letterhead) - GAP
        self.canvas.endForm()
        self.start_page()

    @property
    def free_height(self) -> float:
        return self.top - CONTENT_BOTTOM

    def draw_logo(self, path: Path, middle: float) -> float:
        """Draw the logo on a white plate, and return the plate's width."""
        with Image.open(path) as logo:
            logo.thumbnail((LOGO_EDGE_PX, LOGO_EDGE_PX))
            width = LOGO_SIZE * min(max(logo.width / logo.height, 1), MAX_LOGO_ASPECT_RATIO)
            bottom = middle - LOGO_SIZE / 2
            self.canvas.setFillColor(white)
            self.canvas.roundRect(MARGIN, bottom, width, LOGO_SIZE, 8, stroke=0, fill=1)
            self.canvas.drawImage(
                ImageReader(logo),
                MARGIN + LOGO_PADDING,
                bottom + LOGO_PADDING,
                width - 2 * LOGO_PADDING,
                LOGO_SIZE - 2 * LOGO_PADDING,
                mask="auto",
                preserveAspectRatio=True,
            )
        return width

    def draw_band(self, bottom: float) -> None:
        self.canvas.setFillColor(self.brand_color)
        self.canvas.rect(0, bottom, self.page_width, self.page_height - bottom, stroke=0, fill=1)

    def draw_letterhead(self, letterhead: Letterhead) -> float:
        """Draw what every page shares, and return the height of the coloured band."""
        color = choose_text_color(self.brand_color)
        width = (self.content_width - LOGO_SIZE * MAX_LOGO_ASPECT_RATIO) / 2 - GAP
        title_lines = [
            *build_lines(letterhead.title, TextStyle(BOLD_FONT, 17, color), width),
            *build_lines(letterhead.period, TextStyle(REGULAR_FONT, 10, color), width),
        ]
        course_lines = [
            *build_lines(letterhead.course_name, TextStyle(BOLD_FONT, 11, color), width),
            *build_lines(letterhead.address, TextStyle(REGULAR_FONT, 8.5, color), width),
        ]
        title_height, course_height = measure_height(title_lines), measure_height(course_lines)
        band_height = max(LOGO_SIZE, title_height, course_height) + 2 * GAP
        middle = self.page_height - band_height / 2

        self.draw_band(self.page_height - band_height)
        title_x = MARGIN + (
            self.draw_logo(letterhead.logo_path, middle) + GAP if letterhead.logo_path else 0
        )
        draw_lines(self.canvas, title_lines, x=title_x, top=middle + title_height / 2)
        draw_lines(
            self.canvas,
            course_lines,
            x=self.page_width - MARGIN,
            top=middle + course_height / 2,
            is_right_aligned=True,
        )
        footer_width = self.content_width - 3 * PAGE_COUNT_WIDTH
        footer_lines = build_lines(letterhead.footer, FOOTER_STYLE, footer_width)
        draw_lines(self.canvas, footer_lines, x=MARGIN, top=FOOTER_TOP)
        return band_height

    def draw_page_label(self, text: str, *, is_right_aligned: bool) -> None:
        x = self.page_width - MARGIN - PAGE_COUNT_WIDTH
        lines = [Line(text, FOOTER_STYLE)]
        draw_lines(self.canvas, lines, x=x, top=FOOTER_TOP, is_right_aligned=is_right_aligned)

    def start_page(self) -> None:
        self.canvas.doForm(LETTERHEAD_FORM)
        self.draw_page_label(f"{self.canvas.getPageNumber()} / ", is_right_aligned=True)
        self.canvas.doForm(PAGE_COUNT_FORM)
        self.top: float = self.content_top

    def break_page(self) -> None:
        """Start a new page, unless the current one is still empty."""
        if self.top < self.content_top:
            self.canvas.showPage()
            self.start_page()

    def finish_document(self) -> bytes:
        page_count = self.canvas.getPageNumber()
        self.canvas.showPage()
        self.canvas.beginForm(PAGE_COUNT_FORM)
        self.draw_page_label(str(page_count), is_right_aligned=False)
        self.canvas.endForm()
        return bytes(self.canvas.getpdfdata())
