from uuid import UUID

from dewline.auth.dependencies import CurrentAdmin, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.pagination import Page
from dewline.products import service
from dewline.products.schemas import ProductCreate, ProductRead, ProductUpdate

router = create_router("products")


@router.get("/products")
async def list_products(session: DatabaseSession, user: CurrentUser) -> Page[ProductRead]:
    products = await service.list_products(session, course_id=user.course_id)
    return Page(items=[ProductRead.model_validate(product) for product in products])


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
