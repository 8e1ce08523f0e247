"""Input limits. Lengths count Unicode code points. Exported in openapi.yaml as `x-limits`."""

# Text lengths
EMAIL = 254
DISPLAY_NAME = 80
TIME_ZONE = 64
ACCOUNT_NAME = 80
TEAM_NAME = 80
LABEL_NAME = 40
SESSION_NAME = 80
SESSION_DESCRIPTION = 2000
ACCESS_REQUEST_NOTE = 500
MESSAGE_BODY = 4000
MESSAGE_PREVIEW = 200
EMOJI = 32
SECTION_NAME = 80
TASK_TITLE = 200
TASK_DESCRIPTION = 10_000
APPROVAL_REASON = 500
EVENT_TITLE = 200
EVENT_NOTES = 10_000
EVENT_LOCATION = 500
CHECKLIST_TITLE = 200
CHECKLIST_ITEM_TEXT = 500
FOLDER_NAME = 255
FILE_NAME = 255
SEARCH_QUERY = 200
SIGN_IN_CODE = 6
LONG_SIGN_IN_CODE = 16
DEVICE_NAME = 80
INVITE_CODE = 8
PREVIEW_VERSION = 64

# List lengths
SESSION_LABELS = 20
SESSION_SECTIONS = 100
MESSAGE_MENTIONS = 200
MESSAGE_REACTIONS = 50
CHECKLIST_ITEMS = 200
EVENT_ATTENDEES = 200
EVENT_EXCEPTIONS = 1000
SESSION_REPEATING_EVENTS = 500
UPCOMING_REMINDERS = 60
USER_IDS = 100
OWNED_ACCOUNTS = 20
INVITATION_TEAMS = 50
BULK_TASKS = 500
BULK_SESSIONS = 50
HANDOVER_SESSIONS = 500
INITIAL_GRANTS = 100
MESSAGE_PAGE = 200
SESSION_PAGE = 500
SESSION_IDS = 100
CHANGED_ITEMS = 1000
UNREAD_COUNT = 100
FULL_UNREAD_COUNT = 10_000
UNREAD_MENTIONS = 100
OVERVIEW_ROWS = 500

# The longest interval between two cards of one group
CARD_GROUP_MINUTES = 60
# How long a completed task stays in My Tasks.
RECENTLY_COMPLETED_DAYS = 7

# Days that a deleted item or session can be restored
TRASH_DAYS = 30
# Days until a notification or an undecided access request is deleted
NOTIFICATION_DAYS = 90
ACCESS_REQUEST_DAYS = 90
# Days that a deletion syncs, and rejects a create with the same id. Must exceed TRASH_DAYS.
TOMBSTONE_DAYS = 180

# Days that an invitation can be accepted, and until it is deleted
INVITATION_DAYS = 14
INVITATION_RETENTION_DAYS = 60
# Invitation emails in 24 hours. One sender cannot use up a recipient's limit.
DAILY_SENT_INVITATIONS = 100
DAILY_RECEIVED_INVITATIONS = 15
DAILY_RECEIVED_INVITATIONS_PER_SENDER = 5

# The longest lead time of an event's reminder, and how far ahead reminders are listed
EVENT_REMINDER_MINUTES = 40_320
UPCOMING_REMINDER_DAYS = 30

# What a calendar feed holds: events, tasks, days of past events, and characters of each one's notes
CALENDAR_FEED_EVENTS = 2000
CALENDAR_FEED_TASKS = 1000
CALENDAR_FEED_PAST_DAYS = 366
CALENDAR_FEED_NOTES = 2000

# What a duplicated session holds: tasks, events, checklists and folders, and checklist items
DUPLICATED_ITEMS = 5000
DUPLICATED_CHECKLIST_ITEMS = 20_000

# Years of due dates and events
MIN_YEAR = 1900
MAX_YEAR = 2999

# Repeat rules: their length, INTERVAL and COUNT
RECURRENCE_RULE = 500
RECURRENCE_INTERVAL = 999
RECURRENCE_COUNT = 999
# Years that are searched for the next occurrence, and within which a COUNT must end
RECURRENCE_YEARS = 100

# Imports: the contents of one file. IMPORT_ROWS and IMPORT_CELLS cover all sheets.
IMPORT_TASKS = 20_000
IMPORT_SUBTASKS = 100_000
IMPORT_COMMENTS = 5000
IMPORT_REPEATS = 2000
IMPORT_SHEETS = 100
IMPORT_ROWS = 120_000
IMPORT_COLUMNS = 500
IMPORT_CELLS = 2_000_000
# The length of one cell. It admits a full list of subtasks.
IMPORT_CELL_TEXT = 120_000
# The people or statuses that a preview lists, and the length of each
IMPORT_MAPPINGS = 200
IMPORT_VALUE = 200
IMPORT_REPORT_EXAMPLES = 20
# Unconfirmed imports: how many a user keeps, and for how long
IMPORT_PREVIEWS = 5
IMPORT_PREVIEW_HOURS = 24
# Imports that run or are undone at a time, per user
ACTIVE_IMPORTS = 3
# Days that an import keeps its report and can be undone
IMPORT_DAYS = 30

# Sizes
FILE_BYTES = 52_428_800
IMPORT_BYTES = 52_428_800
AVATAR_BYTES = 10_485_760
JSON_BODY_BYTES = 1_048_576
