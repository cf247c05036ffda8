"""Reading and writing library files: `<directory>/<lang>/<topic>.yaml`."""

import gc
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import yaml
from pydantic import ValidationError

from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent

STARTER_LIBRARY_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class Problem:
    file_name: str | None
    headword: str | None
    cause: str

    def __str__(self) -> str:
        return ": ".join(filter(None, [self.file_name, self.headword, self.cause]))


NO_FILES_PROBLEM = Problem(None, None, "no files found; expected zh/*.yaml, vi/*.yaml or en/*.yaml")


@dataclass(frozen=True)
class LibraryFile:
    lang: Language
    path: Path

    @property
    def name(self) -> str:
        return f"{self.lang}/{self.path.name}"


@dataclass(frozen=True)
class LibraryEntry:
    file_name: str
    lang: Language
    content: EntryContent


@dataclass
class Library:
    """The entries that fit the schema, and a problem for each file or entry that does not."""

    entries: list[LibraryEntry] = field(default_factory=list)
    load_problems: list[Problem] = field(default_factory=list)


def list_library_files(directory: Path) -> list[LibraryFile]:
    return [
        LibraryFile(lang, path)
        for lang in Language
        for path in sorted((directory / lang).glob("*.yaml"))
    ]


def _read_items(path: Path) -> list[object]:
    # The base loader keeps every scalar a string: "no", "on" and "true" are headwords.
    items = yaml.load(path.read_bytes(), Loader=yaml.CBaseLoader)
    if not isinstance(items, list):
        raise yaml.YAMLError("the file must hold a list of entries")
    return items


def _describe_schema_errors(file_name: str, item: object, error: ValidationError) -> list[Problem]:
    headword = str(item.get("headword", "")) if isinstance(item, dict) else None
    return [
        Problem(
            file_name, headword, f"{'.'.join(map(str, detail['loc'])) or 'entry'}: {detail['msg']}"
        )
        for detail in error.errors()
    ]


@contextmanager
def _pause_garbage_collection() -> Iterator[None]:
    """The collector would rescan the growing library, for longer than parsing takes."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


@_pause_garbage_collection()
def load_library(files: Sequence[LibraryFile]) -> Library:
    library = Library(load_problems=[] if files else [NO_FILES_PROBLEM])
    for file in files:
        try:
            items = _read_items(file.path)
        except (yaml.YAMLError, OSError) as error:
            library.load_problems.append(Problem(file.name, None, " ".join(str(error).split())))
            continue
        for item in items:
            try:
                content = EntryContent.model_validate(item)
            except ValidationError as error:
                library.load_problems += _describe_schema_errors(file.name, item, error)
            else:
                library.entries.append(LibraryEntry(file.name, file.lang, content))
    return library


def dump_entries(contents: Iterable[EntryContent]) -> str:
    """Return the text of a library file that holds `contents`."""
    items = [content.model_dump(mode="json", exclude_defaults=True) for content in contents]
    return yaml.safe_dump(items, allow_unicode=True, sort_keys=False, width=float("inf"))
