from uuid import UUID

from fastapi import Response

from dewline.auth.dependencies import CurrentAdmin, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.json_lists import fetch_json_list, select_json_items
from dewline.pagination import Page
from dewline.products import service
from dewline.products.models import Product
from dewline.products.schemas import ProductCreate, ProductRead, ProductUpdate

router = create_router("products")

SELECT_PRODUCTS = select_json_items(Product, ProductRead, Product.name)


@router.get("/products", response_model=Page[ProductRead])
async def list_products(session: DatabaseSession, user: CurrentUser) -> Response:
    return await fetch_json_list(session, SELECT_PRODUCTS, course_id=user.course_id)


@router.post("/products", status_code=201)
async def create_product(
    session: DatabaseSession, admin: CurrentAdmin, body: ProductCreate
) -> ProductRead:
    product = await service.create_product(session, course_id=admin.course_id, body=body)
    return ProductRead.model_validate(product)


@router.patch("/products/{id}")
async def update_product(
    session: DatabaseSession, admin: CurrentAdmin, id: UUID, body: ProductUpdate
) -> ProductRead:
    product = await service.update_product(
        session, course_id=admin.course_id, product_id=id, changes=body
    )
    return ProductRead.model_validate(product)
