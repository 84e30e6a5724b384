"""Draws a table row by row, and repeats its header on each page.

ReportLab's own Table takes quadratic time to split across pages, and needs a Paragraph for each
cell that has two styles.
"""

from collections.abc import Sequence
from io import BytesIO
from itertools import accumulate
from pathlib import Path

from PIL import Image, ImageOps
from reportlab.lib.utils import ImageReader

from dewline.reports.pdf.lines import (
    LINE_HEIGHT_RATIO,
    Line,
    TextStyle,
    build_lines,
    draw_lines,
    measure_height,
)
from dewline.reports.pdf.pages import CONTENT_BOTTOM, GAP, MARGIN, PageWriter
from dewline.reports.pdf.style import (
    BOLD_FONT,
    REGULAR_FONT,
    RULE_COLOR,
    SECONDARY_COLOR,
    TEXT_COLOR,
    build_tint,
)
from dewline.reports.pdf.tables import Cell, Table

PADDING = 4
THUMBNAIL_SIZE = 60
THUMBNAIL_EDGE_PX = 200
TITLE_SIZE_RATIO = 1.45
# A table starts on a new page unless its title, header and about two rows fit.
MIN_START_LINE_COUNT = 11


def load_thumbnail(path: Path) -> ImageReader:
    output = BytesIO()
    with Image.open(path) as image:
        square = ImageOps.fit(image.convert("RGB"), (THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX))
    square.save(output, "JPEG")
    output.seek(0)
    return ImageReader(output)


class TableWriter:
    def __init__(self, pages: PageWriter, table: Table, header_row: Sequence[Cell]) -> None:
        self.pages = pages
        self.canvas = pages.canvas
        self.table = table
        self.header_row = header_row
        self.line_height = table.font_size * LINE_HEIGHT_RATIO
        self.regular_style = TextStyle(REGULAR_FONT, table.font_size, TEXT_COLOR)
        self.bold_style = TextStyle(BOLD_FONT, table.font_size, TEXT_COLOR)
        self.secondary_style = TextStyle(REGULAR_FONT, table.font_size, SECONDARY_COLOR)
        scale = pages.content_width / sum(column.relative_width for column in table.columns)
        widths = (column.relative_width * scale for column in table.columns)
        self.edges = [round(edge) for edge in accumulate(widths, initial=float(MARGIN))]

    def build_cell_lines(self, cell: Cell, column_index: int, *, is_bold: bool) -> list[Line]:
        if isinstance(cell, Path):
            return []
        main_text, *secondary_texts = cell if isinstance(cell, tuple) else (cell,)
        width = self.edges[column_index + 1] - self.edges[column_index] - 2 * PADDING
        is_bold = is_bold or self.table.columns[column_index].is_bold
        lines = build_lines(main_text, self.bold_style if is_bold else self.regular_style, width)
        for text in secondary_texts:
            lines += build_lines(text, self.secondary_style, width)
        return lines

    def draw_cells(self, cell_lines: Sequence[Sequence[Line]]) -> None:
        for index, (column, lines) in enumerate(zip(self.table.columns, cell_lines, strict=True)):
            left, right = self.edges[index] + PADDING, self.edges[index + 1] - PADDING
            draw_lines(
                self.canvas,
                lines,
                x=right if column.is_right_aligned else left,
                top=self.pages.top - PADDING,
                is_right_aligned=column.is_right_aligned,
            )

    def draw_thumbnails(self, row: Sequence[Cell]) -> None:
        bottom = self.pages.top - PADDING - THUMBNAIL_SIZE
        for cell, left in zip(row, self.edges, strict=False):
            if isinstance(cell, Path):
                image = load_thumbnail(cell)
                self.canvas.drawImage(image, left + PADDING, bottom, THUMBNAIL_SIZE, THUMBNAIL_SIZE)

    def continue_on_next_page(self) -> None:
        self.pages.break_page()
        self.draw_row(self.header_row, is_emphasized=True)

    def draw_row(self, row: Sequence[Cell], *, is_emphasized: bool = False) -> None:
        cell_lines = [
            self.build_cell_lines(cell, index, is_bold=is_emphasized)
            for index, cell in enumerate(row)
        ]
        min_height = THUMBNAIL_SIZE if any(isinstance(cell, Path) for cell in row) else 0
        height = max(min_height, max(map(len, cell_lines)) * self.line_height) + 2 * PADDING
        if self.pages.free_height < min(height, (self.pages.content_top - CONTENT_BOTTOM) / 2):
            self.continue_on_next_page()
        self.draw_thumbnails(row)

        # Only a row taller than half a page is split.
        while height > self.pages.free_height:
            line_count = int((self.pages.free_height - 2 * PADDING) / self.line_height)
            self.draw_cells([lines[:line_count] for lines in cell_lines])
            cell_lines = [lines[line_count:] for lines in cell_lines]
            height -= line_count * self.line_height
            self.continue_on_next_page()

        bottom = self.pages.top - height
        if is_emphasized:
            self.canvas.setFillColor(build_tint(self.pages.brand_color))
            self.canvas.rect(MARGIN, bottom, self.pages.content_width, height, stroke=0, fill=1)
        else:
            self.canvas.setFillColor(RULE_COLOR)
            self.canvas.rect(MARGIN, bottom, self.pages.content_width, 0.5, stroke=0, fill=1)
        self.draw_cells(cell_lines)
        self.pages.top = bottom

    def draw_paragraph(self, text: str | None, style: TextStyle) -> None:
        for line in build_lines(text, style, self.pages.content_width):
            if self.pages.free_height < MIN_START_LINE_COUNT * self.line_height:
                self.pages.break_page()
            draw_lines(self.canvas, [line], x=MARGIN, top=self.pages.top)
            self.pages.top -= measure_height([line])

    def draw_table(self) -> None:
        if self.table.starts_page:
            self.pages.break_page()
        title_size = self.table.font_size * TITLE_SIZE_RATIO
        self.draw_paragraph(self.table.title, self.bold_style._replace(font_size=title_size))
        self.draw_paragraph(self.table.note, self.secondary_style)
        self.pages.top -= PADDING
        if self.table.rows:
            self.draw_row(self.header_row, is_emphasized=True)
        for row in self.table.rows:
            self.draw_row(row)
        if self.table.total_row:
            self.draw_row(self.table.total_row, is_emphasized=True)
        self.pages.top -= GAP
