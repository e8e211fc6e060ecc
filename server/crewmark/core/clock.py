"""The server's clock."""

from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(timezone: str) -> date:
    return get_now().astimezone(ZoneInfo(timezone)).date()


def convert_to_utc(day: date, timezone: str, clock_time: time = time.min) -> datetime:
    """A time that DST skips moves forward by the gap; a repeated one is its first instance."""
    return datetime.combine(day, clock_time, ZoneInfo(timezone)).astimezone(UTC)
