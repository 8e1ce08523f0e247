from uuid import UUID

from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError, NotFoundError
from threadwork.sessions.access import get_session, require_access, require_unarchived
from threadwork.sessions.models import Level, Session, SessionType
from threadwork.transfers.importing.reading.documents import Document, decode_document
from threadwork.transfers.models import Import, ImportContent


def get_import(user: User, import_id: UUID, *, for_update: bool = False) -> Import:
    """Raise 404 unless `user` made the import and can still read its session."""
    imports = Import.objects.filter(id=import_id, user=user).defer("task_ids")
    task_import = (imports.select_for_update(no_key=True) if for_update else imports).first()
    if task_import is None:
        raise NotFoundError()
    if task_import.session_id is not None:
        require_access(user, task_import.session_id)
    return task_import


def get_target_session(user: User, session_id: UUID) -> Session:
    """Raise unless `user` can add tasks to the session. The job checks again under the lock."""
    session = get_session(user, session_id, Level.EDIT)
    require_unarchived(session)
    if session.type != SessionType.FULL:
        raise ApplicationError("This needs a Full session.", code="chat_session")
    return session


def load_document(task_import: Import) -> Document:
    return decode_document(bytes(ImportContent.objects.get(task_import=task_import).data))
