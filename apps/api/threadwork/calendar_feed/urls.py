from django.urls import path

from threadwork.calendar_feed import views
from threadwork.calendar_feed.services import FEED_PATH

urlpatterns = [
    path("me/calendar-feed", views.MyCalendarFeedView.as_view()),
    path(FEED_PATH, views.CalendarDocumentView.as_view()),
]
