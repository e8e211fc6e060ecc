from sqlmodel import Field, SQLModel


class UsedKey(SQLModel, table=True):
    """The id of a key that stored values may be encrypted with."""

    __tablename__ = "used_keys"

    key_id: bytes = Field(primary_key=True)
