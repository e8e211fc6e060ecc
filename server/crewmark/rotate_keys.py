"""Entry point of a key rotation: `python -m crewmark.rotate_keys`."""

import asyncio

import crewmark.api  # noqa: F401 (importing the routes registers every table)
from crewmark.keys.rotation import rotate_keys

if __name__ == "__main__":
    for column_name, rotated_count in asyncio.run(rotate_keys()).items():
        print(f"{column_name}: {rotated_count} re-encrypted")
    print("Every value is under the first key. The others can be removed from ENCRYPTION_KEYS.")
