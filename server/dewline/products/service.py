from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import InvalidInputError
from dewline.products.models import Product
from dewline.products.rate_units import get_product_unit
from dewline.products.schemas import ProductCreate, ProductUpdate
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record


class LabelUnitMismatchError(InvalidInputError):
    code = "label_unit_mismatch"


def validate_label_rate_unit(product: Product) -> None:
    if product.label_rate_unit and get_product_unit(product.label_rate_unit) != product.unit:
        raise LabelUnitMismatchError(
            f"label_rate_unit {product.label_rate_unit} does not convert to unit {product.unit}",
            field_errors={"labelRateUnit": LabelUnitMismatchError.code},
        )


def build_product(*, course_id: UUID, body: ProductCreate) -> Product:
    product = Product(course_id=course_id, **body.model_dump(by_alias=False))
    validate_label_rate_unit(product)
    return product


async def create_product(session: AsyncSession, *, course_id: UUID, body: ProductCreate) -> Product:
    product = build_product(course_id=course_id, body=body)
    session.add(product)
    await session.flush()
    return product


async def update_product(
    session: AsyncSession, *, course_id: UUID, product_id: UUID, changes: ProductUpdate
) -> Product:
    product = await get_course_record(
        session, Product, course_id=course_id, record_id=product_id, for_update=True
    )
    apply_changes(product, changes)
    validate_label_rate_unit(product)
    return product
