// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
    "/access-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAccessRequests"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/access-requests/{requestId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["decideAccessRequest"];
        trace?: never;
    };
    "/accounts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAccounts"];
        put?: never;
        post: operations["createAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["renameAccount"];
        trace?: never;
    };
    "/accounts/{accountId}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAccountInvitations"];
        put?: never;
        post: operations["inviteToAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["rotateInviteCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}/labels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listLabels"];
        put?: never;
        post: operations["createLabel"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch: operations["setMemberRole"];
        trace?: never;
    };
    "/accounts/{accountId}/members/{userId}/departure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["previewMemberRemoval"];
        put?: never;
        post: operations["removeMemberWithHandover"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/{accountId}/teams": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTeams"];
        put?: never;
        post: operations["createTeam"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["joinAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/accounts/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["previewAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["sendSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checklists/{checklistId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getChecklist"];
        put?: never;
        post?: never;
        delete: operations["deleteChecklist"];
        options?: never;
        head?: never;
        patch: operations["updateChecklist"];
        trace?: never;
    };
    "/checklists/{checklistId}/items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateChecklistItem"];
        trace?: never;
    };
    "/direct-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["openDirectSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEvent"];
        put?: never;
        post?: never;
        delete: operations["deleteEvent"];
        options?: never;
        head?: never;
        patch: operations["updateEvent"];
        trace?: never;
    };
    "/events/{eventId}/activity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listEventActivity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events/{eventId}/occurrence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getEventOccurrence"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{fileId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        delete: operations["deleteFile"];
        options?: never;
        head?: never;
        patch: operations["updateFile"];
        trace?: never;
    };
    "/files/{fileId}/metadata": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{fileId}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadThumbnail"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/folders/{folderId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFolder"];
        put?: never;
        post?: never;
        delete: operations["deleteFolder"];
        options?: never;
        head?: never;
        patch: operations["updateFolder"];
        trace?: never;
    };
    "/grants/{grantId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteGrant"];
        options?: never;
        head?: never;
        patch: operations["updateGrant"];
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{importId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getImport"];
        put?: never;
        post?: never;
        delete: operations["deleteImport"];
        options?: never;
        head?: never;
        patch: operations["updateImport"];
        trace?: never;
    };
    "/imports/{importId}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["confirmImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{importId}/undo": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["undoImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getInvitation"];
        put?: never;
        post?: never;
        delete: operations["withdrawInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["declineInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/labels/{labelId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteLabel"];
        options?: never;
        head?: never;
        patch: operations["updateLabel"];
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMe"];
        put?: never;
        post?: never;
        delete: operations["deleteMe"];
        options?: never;
        head?: never;
        patch: operations["updateMe"];
        trace?: never;
    };
    "/me/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["updateAvatar"];
        post?: never;
        delete: operations["deleteAvatar"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/calendar-feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getCalendarFeed"];
        put?: never;
        post: operations["createCalendarFeed"];
        delete: operations["deleteCalendarFeed"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/calendar/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMyEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/calendar/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMyDueTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/departure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["previewUserDeletion"];
        put?: never;
        post: operations["deleteMeWithHandover"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/device": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getDevice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateDevice"];
        trace?: never;
    };
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportMyData"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMyInvitations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/overview/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listOverviewTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMyReminders"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sign-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSignIns"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sign-ins/{signInId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["endSignIn"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/task-session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["openTaskSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMyTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{messageId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getMessage"];
        put?: never;
        post?: never;
        delete: operations["deleteMessage"];
        options?: never;
        head?: never;
        patch: operations["updateMessage"];
        trace?: never;
    };
    "/messages/{messageId}/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["pinMessage"];
        post?: never;
        delete: operations["unpinMessage"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{messageId}/reactions/{emoji}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put: operations["addReaction"];
        post?: never;
        delete: operations["removeReaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{messageId}/replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listReplies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{notificationId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["search"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sections/{sectionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSection"];
        put?: never;
        post?: never;
        delete: operations["deleteSection"];
        options?: never;
        head?: never;
        patch: operations["updateSection"];
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSessions"];
        put?: never;
        post: operations["createSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getSession"];
        put?: never;
        post?: never;
        delete: operations["deleteSession"];
        options?: never;
        head?: never;
        patch: operations["updateSession"];
        trace?: never;
    };
    "/sessions/{sessionId}/access-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSessionAccessRequests"];
        put?: never;
        post: operations["createAccessRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/access-requests/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getOwnAccessRequest"];
        put?: never;
        post?: never;
        delete: operations["cancelAccessRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/cancellations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["cancelMessageOrUpload"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/checklists": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChecklists"];
        put?: never;
        post: operations["createChecklist"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/departure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["previewDeparture"];
        put?: never;
        post: operations["leaveSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["duplicateSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listEvents"];
        put?: never;
        post: operations["createEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportSession"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFiles"];
        put?: never;
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/folders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listFolders"];
        put?: never;
        post: operations["createFolder"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/grant-targets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGrantTargets"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/grants": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listGrants"];
        put?: never;
        post: operations["createGrant"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createSessionImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSessionInvitations"];
        put?: never;
        post: operations["inviteToSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/mentions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMentions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listMessages"];
        put?: never;
        post: operations["sendMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/people": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPeople"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/pins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listPins"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateSessionPreferences"];
        trace?: never;
    };
    "/sessions/{sessionId}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["markRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/sections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSections"];
        put?: never;
        post: operations["createSection"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTasks"];
        put?: never;
        post: operations["createTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/tasks/bulk": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createTasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["transferSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{sessionId}/unread": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["countUnread"];
        put?: never;
        post: operations["markUnread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["checkSync"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getTask"];
        put?: never;
        post?: never;
        delete: operations["deleteTask"];
        options?: never;
        head?: never;
        patch: operations["updateTask"];
        trace?: never;
    };
    "/tasks/{taskId}/activity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTaskActivity"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/approval": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["decideApproval"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/attachments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listAttachments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/discussion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listDiscussion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/duplicate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["duplicateTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/follow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getFollowState"];
        put: operations["followTask"];
        post?: never;
        delete: operations["unfollowTask"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{taskId}/subtasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listSubtasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateSubtasks"];
        trace?: never;
    };
    "/tasks/bulk-delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["deleteTasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/bulk-move": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["moveTasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/bulk-restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreTasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/bulk-update": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["updateTasks"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{teamId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteTeam"];
        options?: never;
        head?: never;
        patch: operations["renameTeam"];
        trace?: never;
    };
    "/teams/{teamId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["addTeamMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/teams/{teamId}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["removeTeamMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listTrash"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash/{trashedId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["eraseFromTrash"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/trash/{trashedId}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["restoreFromTrash"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{userId}/avatar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadAvatar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        AccessDecisionState: "approved" | "denied";
        AccessRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            userId: string;
            level: components["schemas"]["GrantLevel"];
            note: string;
            state: components["schemas"]["AccessRequestState"];
            /** Format: date-time */
            createdAt: string;
        };
        AccessRequestCreateRequest: {
            /** Format: uuid */
            id?: string;
            level: components["schemas"]["GrantLevel"];
            note?: string;
        };
        AccessRequestPage: {
            nextCursor: string | null;
            results: components["schemas"]["PendingAccessRequest"][];
            /** @description The requesters. */
            users: components["schemas"]["User"][];
        };
        /** @enum {string} */
        AccessRequestState: "pending" | "approved" | "denied";
        AccessRequestUpdate: {
            /** Format: uuid */
            sessionId: string;
        };
        /** @description An account as one of its members sees it. */
        Account: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["Role"];
            /** @description Whether it is the caller's own account. */
            isPersonal: boolean;
            /** @description Null unless role is admin. */
            inviteCode: string | null;
            memberCount: number;
        };
        AccountCreateRequest: {
            name: string;
            /** Format: uuid */
            id?: string;
        };
        AccountInvitationCreateRequest: {
            /** Format: email */
            email: string;
            teamIds?: string[];
        };
        AccountJoinRequest: {
            inviteCode: string;
        };
        AccountPage: {
            nextCursor: string | null;
            results: components["schemas"]["Account"][];
        };
        /** @description An account as the holder of its invite code sees it. */
        AccountPreview: {
            /** Format: uuid */
            id: string;
            name: string;
            memberCount: number;
            isMember: boolean;
        };
        AccountUpdate: {
            /** Format: uuid */
            accountId: string;
        };
        ActiveSignIn: {
            /** Format: uuid */
            id: string;
            deviceName: string | null;
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description Up to an hour before the latest request.
             */
            lastUsedAt: string;
            /** @description Whether this request used its token. */
            isCurrent: boolean;
        };
        ActiveSignInPage: {
            nextCursor: string | null;
            results: components["schemas"]["ActiveSignIn"][];
        };
        /** @enum {string} */
        ActivityAction: "created" | "changed" | "deleted" | "restored" | "moved";
        ActivityEntry: {
            /** Format: uuid */
            id: string;
            /** @description The same for the fields of one save. */
            revision: number;
            /** Format: uuid */
            actorId: string | null;
            action: components["schemas"]["ActivityAction"];
            field: components["schemas"]["ActivityField"] | null;
            before: components["schemas"]["ActivityValues"] | null;
            after: components["schemas"]["ActivityValues"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        ActivityField: "title" | "description" | "notes" | "schedule" | "section" | "assignee" | "priority" | "color" | "status" | "needs_approval" | "approver" | "approval" | "recurrence" | "location" | "attendees" | "reminder";
        ActivityPage: {
            nextCursor: string | null;
            results: components["schemas"]["ActivityEntry"][];
        };
        /** @description The values of one field of a task or event. The other keys are absent. */
        ActivityValues: {
            name?: string;
            title?: string;
            description?: string;
            notes?: string;
            location?: string;
            text?: string;
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            allDay?: boolean;
            /** Format: uuid */
            sectionId?: string | null;
            sectionName?: string | null;
            /** Format: uuid */
            assigneeId?: string | null;
            priority?: components["schemas"]["Priority"];
            color?: string;
            status?: components["schemas"]["TaskStatus"];
            needsApproval?: boolean;
            /** Format: uuid */
            approverId?: string | null;
            approval?: components["schemas"]["Approval"];
            approvalReason?: string;
            recurrence?: components["schemas"]["Recurrence"] | null;
            attendeeIds?: string[];
            reminderMinutes?: number | null;
        };
        AnswerRequest: {
            id: string;
            value: string;
        };
        /** @enum {string} */
        Approval: "none" | "requested" | "approved" | "rejected";
        ApprovalDecisionRequest: {
            approval: components["schemas"]["Approval"];
            reason?: string;
            /** @description That of the task as the approver saw it. */
            contentVersion?: number;
        };
        AvatarUploadRequest: {
            /** Format: binary */
            file: string;
        };
        Bucket: {
            index: number;
            fingerprints: string[];
        };
        CalendarFeedStatus: {
            /**
             * Format: date-time
             * @description Null while the feed is off.
             */
            createdAt: string | null;
            /** Format: date-time */
            lastFetchedAt: string | null;
        };
        CancellationRequest: {
            /**
             * Format: uuid
             * @description The id of your message or upload.
             */
            id: string;
        };
        Changes: {
            revision: number;
            /** @description False when the client is too far behind: the lists are empty, and it reloads. */
            isComplete: boolean;
            deletions: components["schemas"]["Deletion"][];
            messages: components["schemas"]["Message"][];
            tasks: components["schemas"]["Task"][];
            sections: components["schemas"]["Section"][];
            events: components["schemas"]["Event"][];
            checklists: components["schemas"]["Checklist"][];
            folders: components["schemas"]["Folder"][];
            files: components["schemas"]["FileItem"][];
        };
        Checklist: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            title: string;
            items: components["schemas"]["ChecklistItem"][];
            /** Format: uuid */
            creatorId: string;
            /**
             * Format: uuid
             * @description Set for a task's subtasks.
             */
            taskId: string | null;
            /**
             * Format: uuid
             * @description For subtasks, the card of their task.
             */
            messageId: string;
            /** Format: date-time */
            createdAt: string;
        };
        ChecklistCreateRequest: {
            /** Format: uuid */
            id?: string;
            title: string;
            items?: components["schemas"]["ChecklistItemInputRequest"][];
        };
        ChecklistItem: {
            /** Format: uuid */
            id: string;
            text: string;
            done: boolean;
            order: number;
        };
        ChecklistItemInputRequest: {
            /** Format: uuid */
            id?: string;
            text: string;
            done?: boolean;
            previous?: components["schemas"]["PreviousChecklistItemRequest"];
        };
        ChecklistItemMoveRequest: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null moves the item to the top.
             */
            afterId: string | null;
        };
        ChecklistPage: {
            nextCursor: string | null;
            results: components["schemas"]["Checklist"][];
        };
        ColumnCorrectionRequest: {
            index: number;
            field: components["schemas"]["ImportField"];
        };
        /** @enum {string} */
        ConflictField: "name" | "title" | "description" | "notes" | "location" | "text" | "schedule";
        DeletedChecklistItemRequest: {
            text?: string;
            /** Format: uuid */
            id: string;
        };
        Deletion: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            kind: components["schemas"]["ItemKind"];
        };
        /** @description Covers only the sessions that the caller can reach. */
        DeparturePreview: {
            /** @description Send it as `previewVersion`. */
            version: string;
            /** @description Open tasks assigned to the user. */
            assignedTaskCount: number;
            /** @description Open tasks that the user approves. */
            approverTaskCount: number;
            /** @description The first 500 by name. */
            sessions: components["schemas"]["SessionHandover"][];
            unlistedSessionCount: number;
            candidates: components["schemas"]["SuccessorCandidate"][];
        };
        DepartureRequest: {
            /**
             * Format: uuid
             * @description Takes over in each session to which they have access.
             */
            successorId?: string;
            /** @description Overrides `successorId` for these sessions. */
            sessions?: components["schemas"]["SessionSuccessorRequest"][];
            /** @description False unassigns the open tasks. By default, true if a successor is named. */
            reassignTasks?: boolean;
            previewVersion?: string;
        };
        Device: {
            quietHours: components["schemas"]["QuietHours"] | null;
            /** @description False stops every push and email. */
            pushEnabled: boolean;
            /** @description By NotificationKind. */
            prefs: {
                [key: string]: boolean;
            };
        };
        DirectSessionCreateRequest: {
            /** Format: uuid */
            userId: string;
        };
        EditConflict: {
            field: components["schemas"]["ConflictField"];
            /**
             * Format: uuid
             * @description The checklist item for `text`, or the task of a bulk update.
             */
            itemId: string | null;
            /** @description Null for a deleted checklist item. */
            stored: components["schemas"]["FieldValues"] | null;
            /** Format: uuid */
            changedById: string | null;
            /** Format: date-time */
            changedAt: string | null;
        };
        Error: {
            code: string;
            message: string;
            fieldErrors: {
                [key: string]: string[];
            };
            /** @description For `edit_conflict`. */
            conflicts?: components["schemas"]["EditConflict"][];
        };
        Event: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            allDay: boolean;
            notes: string;
            location: string;
            /** @description Empty for everyone with access. */
            attendeeIds: string[];
            reminderMinutes: number | null;
            recurrence: components["schemas"]["Recurrence"] | null;
            /**
             * Format: uuid
             * @description For an occurrence that was edited individually.
             */
            seriesId: string | null;
            /**
             * Format: date
             * @description The date that the rule of its series gives this occurrence.
             */
            occurrenceDate: string | null;
            /**
             * Format: uuid
             * @description The edited occurrence that this event replaced when its repeat was removed.
             */
            mergedOverrideId: string | null;
            /** Format: uuid */
            creatorId: string;
            /** Format: uuid */
            messageId: string;
        };
        EventCreateRequest: {
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            allDay?: boolean;
            notes?: string;
            location?: string;
            attendeeIds?: string[];
            reminderMinutes?: number | null;
            recurrence?: components["schemas"]["RecurrenceRequest"] | null;
            /** Format: uuid */
            id?: string;
        };
        EventHitPage: {
            nextCursor: string | null;
            results: components["schemas"]["Event"][];
        };
        /** @description An Event with the `startAt`, `endAt` and `occurrenceDate` of one of its occurrences. */
        EventOccurrence: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            title: string;
            /** Format: date-time */
            startAt: string;
            /** Format: date-time */
            endAt: string;
            allDay: boolean;
            notes: string;
            location: string;
            /** @description Empty for everyone with access. */
            attendeeIds: string[];
            reminderMinutes: number | null;
            recurrence: components["schemas"]["Recurrence"] | null;
            /**
             * Format: uuid
             * @description For an occurrence that was edited individually.
             */
            seriesId: string | null;
            /**
             * Format: date
             * @description The date that the rule of its series gives this occurrence.
             */
            occurrenceDate: string | null;
            /**
             * Format: uuid
             * @description The edited occurrence that this event replaced when its repeat was removed.
             */
            mergedOverrideId: string | null;
            /** Format: uuid */
            creatorId: string;
            /** Format: uuid */
            messageId: string;
            /**
             * Format: date-time
             * @description The `startAt` of the Event itself.
             */
            firstStartAt: string;
            /**
             * Format: date-time
             * @description The `endAt` of the Event itself.
             */
            firstEndAt: string;
        };
        EventPage: {
            nextCursor: string | null;
            results: components["schemas"]["EventOccurrence"][];
        };
        /** @description A Notification with its display text. */
        FeedEntry: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            /** Format: uuid */
            sessionId: string;
            sessionName: string;
            /** Format: uuid */
            actorId: string | null;
            /** Format: uuid */
            refId: string | null;
            refKind: components["schemas"]["RefKind"] | null;
            /** Format: date */
            occurrenceDate: string | null;
            /** @description The `key` of the same reminder in /me/reminders. */
            reminderKey: string | null;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
            refDeleted: boolean;
            /** @description Whether it counts several tasks, of which `refId` is the first. */
            isSummary: boolean;
            headline: components["schemas"]["TextSpan"][];
            /** @description One line about the item's current state. */
            preview: string;
            previewParts?: components["schemas"]["PreviewParts"] | null;
            /** @description False once read, in quiet hours, or when the Device or the level disables it. */
            shouldPush: boolean;
        };
        FeedPage: {
            nextCursor: string | null;
            results: components["schemas"]["FeedEntry"][];
            /** @description Ignores the filters. */
            unreadCount: number;
            /** @description `unreadCount` without the entries of sessions at the level `none`. */
            badgeCount: number;
            /** @description Ignores the filters. */
            unreadMentionCount: number;
            /** @description Pushes are held back until it is false. */
            isQuietTime: boolean;
        };
        /** @description The values of one text field or one schedule. The other keys are absent. */
        FieldValues: {
            name?: string;
            title?: string;
            description?: string;
            notes?: string;
            location?: string;
            text?: string;
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            allDay?: boolean;
        };
        FileHitPage: {
            nextCursor: string | null;
            results: components["schemas"]["FileItem"][];
        };
        FileItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            /** Format: uuid */
            folderId: string | null;
            name: string;
            mime: string;
            sizeBytes: number;
            isImage: boolean;
            width: number | null;
            height: number | null;
            hasThumbnail: boolean;
            /** Format: uuid */
            uploaderId: string;
            /** Format: uuid */
            messageId: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        FileItemPage: {
            nextCursor: string | null;
            results: components["schemas"]["FileItem"][];
        };
        FileUploadRequest: {
            /** Format: binary */
            file: string;
            /** Format: uuid */
            id?: string;
            /** @description Overrides the part's file name. */
            name?: string;
            /** Format: uuid */
            folderId?: string | null;
            /** Format: uuid */
            replyToId?: string | null;
        };
        Folder: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            /** Format: uuid */
            parentId: string | null;
            name: string;
            /** Format: date-time */
            createdAt: string;
        };
        FolderCreateRequest: {
            name: string;
            /** Format: uuid */
            parentId?: string | null;
            /** Format: uuid */
            id?: string;
        };
        FolderPage: {
            nextCursor: string | null;
            results: components["schemas"]["Folder"][];
        };
        FollowState: {
            isFollowing: boolean;
        };
        Grant: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            targetType: components["schemas"]["TargetType"];
            /** Format: uuid */
            targetId: string;
            level: components["schemas"]["GrantLevel"];
        };
        GrantCreateRequest: {
            /** Format: uuid */
            id?: string;
            targetType: components["schemas"]["TargetType"];
            /** Format: uuid */
            targetId: string;
            level: components["schemas"]["GrantLevel"];
        };
        /** @enum {string} */
        GrantLevel: "read" | "comment" | "edit";
        GrantPage: {
            nextCursor: string | null;
            results: components["schemas"]["Grant"][];
        };
        GrantTarget: {
            targetType: components["schemas"]["TargetType"];
            /** Format: uuid */
            targetId: string;
            name: string;
            memberCount: number;
            /**
             * Format: email
             * @description For a member of your account.
             */
            email: string | null;
        };
        GrantTargetPage: {
            nextCursor: string | null;
            results: components["schemas"]["GrantTarget"][];
        };
        /** @enum {string} */
        HandoverOutcome: "transferred" | "kept" | "moved" | "deleted";
        Health: {
            /** @description Always "threadwork". */
            service: string;
            /** @description Always "ok". */
            status: string;
            redis: components["schemas"]["RedisStatus"];
            storage: components["schemas"]["StorageStatus"];
        };
        Import: {
            /** Format: uuid */
            id: string;
            state: components["schemas"]["ImportState"];
            format: components["schemas"]["ImportFormat"];
            fileName: string;
            /**
             * Format: uuid
             * @description Null until a new one exists.
             */
            sessionId: string | null;
            /**
             * Format: uuid
             * @description Only for a new session.
             */
            accountId: string | null;
            sessionName: string;
            /** @description From 0 to 100. */
            progress: number;
            /** @description Why it failed. */
            error: string | null;
            /** @description Why it can't be confirmed yet. */
            blocker: string | null;
            counts: components["schemas"]["ImportCounts"];
            questions: components["schemas"]["ImportQuestion"][];
            columns: components["schemas"]["ImportColumn"][];
            statuses: components["schemas"]["ImportStatus"][];
            people: components["schemas"]["ImportPerson"][];
            report: components["schemas"]["ImportReportEntry"][];
        };
        ImportColumn: {
            index: number;
            name: string;
            examples: string[];
            field: components["schemas"]["ImportField"];
        };
        ImportCorrectionsRequest: {
            columns?: components["schemas"]["ColumnCorrectionRequest"][];
            statuses?: components["schemas"]["StatusCorrectionRequest"][];
            people?: components["schemas"]["PersonCorrectionRequest"][];
            answers?: components["schemas"]["AnswerRequest"][];
            /** @description Only for a new session. */
            sessionName?: string;
        };
        ImportCounts: {
            tasks: number;
            sections: number;
            people: number;
            subtasks: number;
            comments: number;
            /** @description Rows and cards that become no task. */
            skipped: number;
        };
        /** @enum {string} */
        ImportField: "title" | "description" | "status" | "completed" | "priority" | "section" | "section_order" | "assignee" | "assignee_email" | "due" | "time_zone" | "repeat" | "subtasks" | "parent" | "needs_approval" | "approver" | "approver_email" | "approval" | "color" | "extra" | "ignore";
        /** @enum {string} */
        ImportFormat: "trello" | "asana" | "todoist" | "spreadsheet";
        ImportOption: {
            value: string;
            label: string;
        };
        ImportPerson: {
            name: string;
            taskCount: number;
            /** Format: uuid */
            userId: string | null;
        };
        ImportQuestion: {
            id: string;
            kind: components["schemas"]["ImportQuestionKind"];
            text: string;
            options: components["schemas"]["ImportOption"][];
            answer: string | null;
        };
        /** @enum {string} */
        ImportQuestionKind: "encoding" | "sheet" | "header" | "date_order";
        ImportReportEntry: {
            kind: string;
            message: string;
            count: number;
            examples: string[];
        };
        /** @enum {string} */
        ImportState: "preview" | "running" | "done" | "failed" | "undoing" | "undone";
        ImportStatus: {
            value: string;
            taskCount: number;
            status: components["schemas"]["TaskStatus"] | null;
        };
        ImportUploadRequest: {
            /** Format: binary */
            file: string;
            /** Format: uuid */
            id?: string;
        };
        InitialGrantRequest: {
            targetType: components["schemas"]["TargetType"];
            /** Format: uuid */
            targetId: string;
            level: components["schemas"]["GrantLevel"];
        };
        /** @description An invitation as an admin of its account, or the owner of its session, sees it. */
        Invitation: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null for a session.
             */
            accountId: string | null;
            /**
             * Format: uuid
             * @description Null for an account.
             */
            sessionId: string | null;
            /** @description Null for an account. */
            level: components["schemas"]["GrantLevel"] | null;
            state: components["schemas"]["InvitationState"];
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: email */
            email: string;
            readonly teamIds: string[];
            /** @description Whether its latest email failed. */
            isUndeliverable: boolean;
        };
        InvitationPage: {
            nextCursor: string | null;
            results: components["schemas"]["Invitation"][];
        };
        /** @enum {string} */
        InvitationState: "pending" | "accepted" | "declined" | "expired";
        /** @enum {string} */
        ItemKind: "message" | "task" | "section" | "event" | "checklist" | "folder" | "file";
        Label: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            accountId: string;
            name: string;
            color: string;
        };
        LabelCreateRequest: {
            name: string;
            color: string;
            /** Format: uuid */
            id?: string;
        };
        LabelPage: {
            nextCursor: string | null;
            results: components["schemas"]["Label"][];
        };
        /** @enum {string} */
        Level: "read" | "comment" | "edit" | "owner";
        Me: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /** Format: email */
            email: string;
            /** Format: uuid */
            accountId: string;
            timeZone: string;
            /** Format: date-time */
            createdAt: string;
        };
        Member: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: email */
            email: string;
            avatarUrl: string | null;
            role: components["schemas"]["Role"];
            /** Format: date-time */
            joinedAt: string;
            /** @description Whether the account is this member's personal one, where they stay an admin. */
            isPermanent: boolean;
        };
        MemberPage: {
            nextCursor: string | null;
            results: components["schemas"]["Member"][];
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            sequence: number;
            /** Format: uuid */
            authorId: string;
            kind: components["schemas"]["MessageKind"];
            /** @description A mention appears as <@userId>. */
            body: string;
            mentions: string[];
            mentionsEveryone: boolean;
            /** Format: uuid */
            refId: string | null;
            replyTo: components["schemas"]["Quote"] | null;
            reactions: components["schemas"]["Reaction"][];
            /** Format: date-time */
            pinnedAt: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            editedAt: string | null;
            deleted: boolean;
        };
        /** @description Has either `message` or `error`. */
        MessageAck: {
            message?: components["schemas"]["Message"];
            error?: components["schemas"]["SocketError"];
        };
        MessageCreateRequest: {
            /** @description At most 4000 code points. A mention token counts as one. */
            body: string;
            mentions?: string[];
            /** @description Mentions everyone with access. Needs Edit. */
            mentionsEveryone?: boolean;
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            replyToId?: string | null;
        };
        MessageHitPage: {
            nextCursor: string | null;
            results: components["schemas"]["Message"][];
        };
        /** @enum {string} */
        MessageKind: "text" | "task_card" | "event_card" | "checklist_card" | "file" | "system";
        /** @description Messages, newest first, with the items of their cards and the tasks made from them. */
        MessagePage: {
            nextCursor: string | null;
            results: components["schemas"]["Message"][];
            tasks: components["schemas"]["Task"][];
            events: components["schemas"]["Event"][];
            checklists: components["schemas"]["Checklist"][];
            files: components["schemas"]["FileItem"][];
        };
        NewCalendarFeed: {
            /** @description No other response holds it. */
            url: string;
            /** Format: date-time */
            createdAt: string;
        };
        NewTaskRequest: {
            title: string;
            description?: string;
            /** Format: uuid */
            sectionId?: string | null;
            /** Format: uuid */
            assigneeId?: string | null;
            priority?: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            recurrence?: components["schemas"]["RecurrenceRequest"] | null;
            status?: components["schemas"]["TaskStatus"];
            color?: string;
            needsApproval?: boolean;
            /** Format: uuid */
            approverId?: string | null;
            /** Format: uuid */
            id: string;
        };
        /** @enum {string} */
        NotificationKind: "shared" | "status_changed" | "assigned" | "mentioned" | "access_request" | "approval_requested" | "approval_decided" | "due_soon" | "new_messages" | "replied" | "task_changed" | "access_denied" | "event_invited" | "event_changed" | "event_soon";
        /** @description The fields of the session's unread `new_messages` entry that a newer message changed. */
        NotificationRenewal: {
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            actorId: string;
            /** Format: uuid */
            refId: string;
            /** Format: date-time */
            createdAt: string;
            headline: components["schemas"]["TextSpan"][];
            preview: string;
            shouldPush: boolean;
        };
        NotificationUpdate: {
            /** @description These entries became read, and nothing else changed. If absent, fetch the feed. */
            readIds?: string[];
        };
        /** @enum {string} */
        NotifyLevel: "all" | "relevant" | "none";
        OutgoingMessageRequest: {
            /** @description At most 4000 code points. A mention token counts as one. */
            body: string;
            mentions?: string[];
            /** @description Mentions everyone with access. Needs Edit. */
            mentionsEveryone?: boolean;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            replyToId?: string | null;
            /** Format: uuid */
            sessionId: string;
        };
        Overview: {
            counts: components["schemas"]["TaskCounts"];
            people: components["schemas"]["PersonLoad"][];
            /** @description `people` has the first 500. */
            personCount: number;
            sessions: components["schemas"]["SessionProgress"][];
            /** @description `sessions` has the first 500. */
            sessionCount: number;
            users: components["schemas"]["OverviewUser"][];
        };
        OverviewTaskPage: {
            nextCursor: string | null;
            results: components["schemas"]["Task"][];
            /** @description Every figure of the same account, person and session. */
            counts: components["schemas"]["TaskCounts"];
        };
        OverviewUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /**
             * Format: email
             * @description Null unless you share an account.
             */
            email: string | null;
        };
        OwnAccessRequest: {
            request: components["schemas"]["AccessRequest"] | null;
        };
        PatchedAccessDecisionRequest: {
            state?: components["schemas"]["AccessDecisionState"];
            /** @description Defaults to the requested level. */
            level?: components["schemas"]["GrantLevel"];
        };
        PatchedAccountRenameRequest: {
            name?: string;
        };
        PatchedChecklistItemUpdateRequest: {
            done?: boolean;
        };
        PatchedChecklistUpdateRequest: {
            /** @description Items to add or change. Items that are not listed are kept. */
            items?: components["schemas"]["ChecklistItemInputRequest"][];
            deletedItemIds?: string[];
            /** @description Item ids in their new order. Items that are not listed follow them. */
            itemOrder?: string[];
            /** @description Applied last, in order. Each changes the position of one item. */
            itemMoves?: components["schemas"]["ChecklistItemMoveRequest"][];
            previous?: components["schemas"]["PreviousChecklistRequest"];
            title?: string;
        };
        PatchedDeviceUpdateRequest: {
            quietHours?: components["schemas"]["QuietHoursRequest"] | null;
            pushEnabled?: boolean;
            /** @description By NotificationKind. Omitted kinds keep their value. */
            prefs?: {
                [key: string]: boolean;
            };
        };
        PatchedEventUpdateRequest: {
            title?: string;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            allDay?: boolean;
            notes?: string;
            location?: string;
            attendeeIds?: string[];
            reminderMinutes?: number | null;
            recurrence?: components["schemas"]["RecurrenceRequest"] | null;
            previous?: components["schemas"]["PreviousEventRequest"];
        };
        PatchedFileUpdateRequest: {
            name?: string;
            /** Format: uuid */
            folderId?: string | null;
            previous?: components["schemas"]["PreviousFileRequest"];
        };
        PatchedFolderUpdateRequest: {
            name?: string;
            /** Format: uuid */
            parentId?: string | null;
            previous?: components["schemas"]["PreviousFolderRequest"];
        };
        PatchedGrantUpdateRequest: {
            level?: components["schemas"]["GrantLevel"];
        };
        PatchedImportCorrectionsRequest: {
            columns?: components["schemas"]["ColumnCorrectionRequest"][];
            statuses?: components["schemas"]["StatusCorrectionRequest"][];
            people?: components["schemas"]["PersonCorrectionRequest"][];
            answers?: components["schemas"]["AnswerRequest"][];
            /** @description Only for a new session. */
            sessionName?: string;
        };
        PatchedLabelUpdateRequest: {
            name?: string;
            color?: string;
            previous?: components["schemas"]["PreviousLabelRequest"];
        };
        PatchedMeUpdateRequest: {
            displayName?: string;
            timeZone?: string;
            /** Format: uuid */
            accountId?: string;
        };
        PatchedMemberUpdateRequest: {
            role?: components["schemas"]["Role"];
        };
        PatchedMessageUpdateRequest: {
            /** @description At most 4000 code points. A mention token counts as one. */
            body?: string;
            mentions?: string[];
            /** @description Mentions everyone with access. Needs Edit. */
            mentionsEveryone?: boolean;
        };
        PatchedPreferencesUpdateRequest: {
            notify?: components["schemas"]["NotifyLevel"];
            pinned?: boolean;
        };
        PatchedSectionUpdateRequest: {
            name?: string;
            /** @description The zero-based index to move the section to. */
            order?: number;
            previous?: components["schemas"]["PreviousSectionRequest"];
        };
        PatchedSessionEditRequest: {
            name?: string;
            type?: components["schemas"]["SessionType"];
            description?: string;
            labelIds?: string[];
            status?: components["schemas"]["SessionStatus"];
            archived?: boolean;
            previous?: components["schemas"]["PreviousSessionRequest"];
        };
        PatchedSubtasksUpdateRequest: {
            /** @description Items to add or change. Items that are not listed are kept. */
            items?: components["schemas"]["ChecklistItemInputRequest"][];
            deletedItemIds?: string[];
            /** @description Item ids in their new order. Items that are not listed follow them. */
            itemOrder?: string[];
            /** @description Applied last, in order. Each changes the position of one item. */
            itemMoves?: components["schemas"]["ChecklistItemMoveRequest"][];
            previous?: components["schemas"]["PreviousSubtasksRequest"];
        };
        PatchedTaskUpdateRequest: {
            title?: string;
            description?: string;
            /** Format: uuid */
            sectionId?: string | null;
            /** Format: uuid */
            assigneeId?: string | null;
            priority?: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            recurrence?: components["schemas"]["RecurrenceRequest"] | null;
            status?: components["schemas"]["TaskStatus"];
            color?: string;
            /** Format: double */
            boardOrder?: number;
            needsApproval?: boolean;
            /** Format: uuid */
            approverId?: string | null;
            previous?: components["schemas"]["PreviousTaskRequest"];
        };
        PatchedTeamRenameRequest: {
            name?: string;
            previous?: components["schemas"]["PreviousTeamRequest"];
        };
        /** @description A request as the session's owner sees it. */
        PendingAccessRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            userId: string;
            level: components["schemas"]["GrantLevel"];
            note: string;
            state: components["schemas"]["AccessRequestState"];
            /** Format: date-time */
            createdAt: string;
            /** Format: email */
            email: string;
            /** @description Not a member of the session's account. */
            isOutside: boolean;
        };
        /** @description A user as one viewer sees them, so never the payload of an event. */
        Person: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /**
             * Format: email
             * @description Null unless you may see it.
             */
            email: string | null;
            /** @description Not a member of the session's account. */
            isOutside: boolean;
            level: components["schemas"]["Level"];
        };
        PersonCorrectionRequest: {
            name: string;
            /** Format: uuid */
            userId: string | null;
        };
        PersonLoad: {
            open: number;
            overdue: number;
            /** @description Open, not overdue, and due before next week. */
            thisWeek: number;
            /** Format: uuid */
            userId: string;
        };
        PersonPage: {
            nextCursor: string | null;
            results: components["schemas"]["Person"][];
        };
        /** @description A text as `prefix`, then `at` in the client's own date and clock format, then `suffix`. */
        PreviewParts: {
            prefix: string;
            /** Format: date-time */
            at: string;
            /** @description `at` is a calendar date, as midnight UTC. */
            allDay: boolean;
            suffix: string;
        };
        PreviousChecklistItemRequest: {
            text?: string;
        };
        PreviousChecklistRequest: {
            /** @description The text that the editor saw for each of `deletedItemIds`. */
            deletedItems?: components["schemas"]["DeletedChecklistItemRequest"][];
            title?: string;
        };
        PreviousDueDateRequest: {
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
        };
        PreviousEventRequest: {
            title?: string;
            /** Format: date-time */
            startAt?: string;
            /** Format: date-time */
            endAt?: string;
            allDay?: boolean;
            notes?: string;
            location?: string;
        };
        PreviousFileRequest: {
            name?: string;
        };
        PreviousFolderRequest: {
            name?: string;
        };
        PreviousLabelRequest: {
            name?: string;
        };
        PreviousSectionRequest: {
            name?: string;
        };
        PreviousSessionRequest: {
            name?: string;
            description?: string;
        };
        PreviousSubtasksRequest: {
            /** @description The text that the editor saw for each of `deletedItemIds`. */
            deletedItems?: components["schemas"]["DeletedChecklistItemRequest"][];
        };
        PreviousTaskRequest: {
            title?: string;
            description?: string;
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
        };
        PreviousTeamRequest: {
            name?: string;
        };
        /** @enum {string} */
        Priority: "low" | "medium" | "high" | "critical";
        /** @description Each day from `start` until `end`, as HH:MM in the user's time zone. */
        QuietHours: {
            /** @example 22:00 */
            start: string;
            /** @example 22:00 */
            end: string;
        };
        /** @description Each day from `start` until `end`, as HH:MM in the user's time zone. */
        QuietHoursRequest: {
            /** @example 22:00 */
            start: string;
            /** @example 22:00 */
            end: string;
        };
        Quote: {
            /** Format: uuid */
            id: string;
            sequence: number;
            /** Format: uuid */
            authorId: string;
            kind: components["schemas"]["MessageKind"];
            body: string;
            deleted: boolean;
            /** Format: uuid */
            refId: string | null;
        };
        Reaction: {
            emoji: string;
            userIds: string[];
        };
        ReadMarkerRequest: {
            sequence: number;
            /** @description The `readVersion` that you know. An outdated one is ignored. */
            version?: number;
            /** @description The mentions and replies that were seen. By default, all up to `sequence`. */
            mentionSequences?: number[];
        };
        /** @description An invitation as its recipient sees it. */
        ReceivedInvitation: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description Null for a session.
             */
            accountId: string | null;
            /**
             * Format: uuid
             * @description Null for an account.
             */
            sessionId: string | null;
            /** @description Null for an account. */
            level: components["schemas"]["GrantLevel"] | null;
            state: components["schemas"]["InvitationState"];
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** @description Of the account or session. */
            name: string;
            senderName: string;
            /** Format: email */
            senderEmail: string;
        };
        ReceivedInvitationPage: {
            nextCursor: string | null;
            results: components["schemas"]["ReceivedInvitation"][];
        };
        Recurrence: {
            /** @description An RFC 5545 RRULE, daily or less often, such as FREQ=WEEKLY;BYDAY=MO. */
            rule: string;
            /** @description The zone in which the time of day stays the same. */
            timeZone: string;
        };
        RecurrenceRequest: {
            /** @description An RFC 5545 RRULE, daily or less often, such as FREQ=WEEKLY;BYDAY=MO. */
            rule: string;
            /** @description The zone in which the time of day stays the same. */
            timeZone: string;
        };
        /** @enum {string} */
        RedisStatus: "ok" | "unavailable";
        /** @enum {string} */
        RefKind: "message" | "task" | "event" | "access_request";
        Reminder: {
            /** @description The `reminderKey` of the matching Notification. */
            key: string;
            /** Format: date-time */
            remindAt: string;
            title: string;
            body: string;
            bodyParts?: components["schemas"]["PreviewParts"] | null;
            kind: components["schemas"]["NotificationKind"];
            /** Format: uuid */
            sessionId: string;
            refKind: components["schemas"]["RefKind"];
            /** Format: uuid */
            refId: string;
            /** Format: date */
            occurrenceDate: string | null;
        };
        ReminderList: {
            results: components["schemas"]["Reminder"][];
        };
        Restoration: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["TrashKind"];
            /** Format: uuid */
            sessionId: string;
        };
        /** @enum {string} */
        Role: "admin" | "member";
        SearchResults: {
            sessions: components["schemas"]["SessionHitPage"];
            messages: components["schemas"]["MessageHitPage"];
            tasks: components["schemas"]["TaskPage"];
            events: components["schemas"]["EventHitPage"];
            checklists: components["schemas"]["ChecklistPage"];
            files: components["schemas"]["FileHitPage"];
        };
        Section: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            name: string;
            order: number;
        };
        SectionCreateRequest: {
            /** Format: uuid */
            id?: string;
            name: string;
        };
        SectionPage: {
            nextCursor: string | null;
            results: components["schemas"]["Section"][];
        };
        /** @description A session as one user sees it. */
        Session: {
            taskCount: number;
            completedTaskCount: number;
            /**
             * Format: uuid
             * @description The nil UUID for a direct session, which belongs to no account.
             */
            readonly accountId: string;
            /**
             * Format: uuid
             * @description For a direct session, the user who started it, who has no further rights.
             */
            ownerId: string;
            description: string;
            type: components["schemas"]["SessionType"];
            status: components["schemas"]["SessionStatus"];
            archived: boolean;
            revision: number;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
            peopleCount: number;
            lastMessage: components["schemas"]["Message"] | null;
            /**
             * Format: uuid
             * @description The other user of a direct session. Null for any other session.
             */
            directUserId: string | null;
            /** @description For a direct session, the other user's name. */
            name: string;
            level: components["schemas"]["Level"];
            pinned: boolean;
            /** @description Capped at 100. */
            unreadCount: number;
            /** @description The newest 100 mentions that you have not seen. */
            unreadMentionSequences: number[];
            readSequence: number;
            /** @description Advances with each mark as unread. */
            readVersion: number;
            labels: components["schemas"]["Label"][];
            notify: components["schemas"]["NotifyLevel"];
        };
        /** @description A session's task counts after the write that caused the event. */
        SessionCounts: {
            taskCount: number;
            completedTaskCount: number;
        };
        SessionCreateRequest: {
            /** Format: uuid */
            id?: string;
            name: string;
            type: components["schemas"]["SessionType"];
            description?: string;
            labelIds?: string[];
            grants?: components["schemas"]["InitialGrantRequest"][];
        };
        SessionDelete: {
            /** Format: uuid */
            sessionId: string;
            reason: components["schemas"]["SessionDeletionReason"];
        };
        /** @enum {string} */
        SessionDeletionReason: "deleted" | "access_lost";
        SessionDuplicateRequest: {
            /** Format: uuid */
            id?: string;
            name: string;
            /**
             * Format: date
             * @description The day to which the earliest task or event moves.
             */
            startDate: string;
            /** @description Also copy grants, assignees, approvers and attendees. */
            includePeople?: boolean;
            /** @description Stay the assignee of your tasks and an attendee of your events. */
            keepOwnAssignments?: boolean;
        };
        SessionHandover: {
            /** Format: uuid */
            id: string;
            name: string;
            outcome: components["schemas"]["HandoverOutcome"];
            /** Format: uuid */
            successorId: string | null;
            /** @description Whether it moves to the successor's account, because no member has access. */
            leavesAccount: boolean;
            assignedTaskCount: number;
            approverTaskCount: number;
        };
        /** @description A session without its per-user fields. */
        SessionHit: {
            /**
             * Format: uuid
             * @description The other user of a direct session. Null for any other session.
             */
            directUserId: string | null;
            /** @description For a direct session, the other user's name. */
            name: string;
            taskCount: number;
            completedTaskCount: number;
            /**
             * Format: uuid
             * @description The nil UUID for a direct session, which belongs to no account.
             */
            readonly accountId: string;
            /**
             * Format: uuid
             * @description For a direct session, the user who started it, who has no further rights.
             */
            ownerId: string;
            description: string;
            type: components["schemas"]["SessionType"];
            status: components["schemas"]["SessionStatus"];
            archived: boolean;
            revision: number;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            id: string;
        };
        SessionHitPage: {
            nextCursor: string | null;
            results: components["schemas"]["SessionHit"][];
        };
        SessionInvitationCreateRequest: {
            /** Format: email */
            email: string;
            level: components["schemas"]["GrantLevel"];
        };
        SessionPage: {
            nextCursor: string | null;
            results: components["schemas"]["Session"][];
            /** @description The last messages' authors and mentions, and direct users. */
            users: components["schemas"]["User"][];
        };
        /** @description One user's settings for one session. */
        SessionPreferences: {
            notify: components["schemas"]["NotifyLevel"];
            pinned: boolean;
            /** Format: uuid */
            sessionId: string;
        };
        SessionProgress: {
            open: number;
            overdue: number;
            /** @description Open, not overdue, and due before next week. */
            thisWeek: number;
            blocked: number;
            unassigned: number;
            completed: number;
            /** Format: uuid */
            sessionId: string;
            /**
             * Format: date
             * @description The first local date with an open task that is not overdue.
             */
            nextDueDate: string | null;
        };
        SessionRead: {
            /** Format: uuid */
            sessionId: string;
            readSequence: number;
            readVersion: number;
        };
        SessionRoomRequest: {
            /** Format: uuid */
            sessionId: string;
        };
        /** @enum {string} */
        SessionStatus: "active" | "on_hold" | "done";
        SessionSuccessorRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            successorId: string;
        };
        SessionTransferRequest: {
            /** Format: uuid */
            userId: string;
        };
        /** @enum {string} */
        SessionType: "chat" | "full";
        /** @description The session's own fields or its access changed. */
        SessionUpdate: {
            /**
             * Format: uuid
             * @description The other user of a direct session. Null for any other session.
             */
            directUserId: string | null;
            /** @description For a direct session, the other user's name. */
            name: string;
            taskCount: number;
            completedTaskCount: number;
            /**
             * Format: uuid
             * @description The nil UUID for a direct session, which belongs to no account.
             */
            readonly accountId: string;
            /**
             * Format: uuid
             * @description For a direct session, the user who started it, who has no further rights.
             */
            ownerId: string;
            description: string;
            type: components["schemas"]["SessionType"];
            status: components["schemas"]["SessionStatus"];
            archived: boolean;
            revision: number;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            sessionId: string;
        };
        SignInCodeRequest: {
            /** Format: email */
            email: string;
        };
        SignInRequest: {
            /** Format: email */
            email: string;
            code: string;
            deviceName?: string;
        };
        SignInResult: {
            token: string;
            user: components["schemas"]["Me"];
        };
        SocketError: {
            code: string;
            message: string;
            fieldErrors: {
                [key: string]: string[];
            };
            /** @description For `edit_conflict`. */
            conflicts?: components["schemas"]["EditConflict"][];
            status: number;
        };
        StatusCorrectionRequest: {
            value: string;
            status: components["schemas"]["TaskStatus"] | null;
        };
        /** @enum {string} */
        StorageStatus: "ok" | "full" | "unavailable";
        /** @description A user as one viewer sees them, so never the payload of an event. */
        SuccessorCandidate: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            /**
             * Format: email
             * @description Null unless you may see it.
             */
            email: string | null;
            /** @description Not a member of the session's account. */
            isOutside: boolean;
            /** @description How many of the sessions they can reach. */
            sessionCount: number;
        };
        Sync: {
            /** @description Only those whose digest differs. */
            buckets: components["schemas"]["Bucket"][];
            /** @description By event name. A version changes whenever you are sent that event. */
            versions: {
                [key: string]: string;
            };
            /** @description The CRC-32 of your unread count and your newest notifications. */
            feedDigest: number;
        };
        /** @enum {string} */
        TargetType: "user" | "team" | "account";
        Task: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            /** Format: uuid */
            sectionId: string | null;
            title: string;
            description: string;
            /** Format: uuid */
            assigneeId: string | null;
            priority: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt: string | null;
            dueAllDay: boolean;
            recurrence: components["schemas"]["Recurrence"] | null;
            /**
             * Format: uuid
             * @description The task that completing this one created.
             */
            nextOccurrenceId: string | null;
            status: components["schemas"]["TaskStatus"];
            color: string;
            /** Format: double */
            boardOrder: number;
            needsApproval: boolean;
            /** Format: uuid */
            approverId: string | null;
            approval: components["schemas"]["Approval"];
            /** Format: uuid */
            approvalRequesterId: string | null;
            /** Format: uuid */
            approvalDeciderId: string | null;
            /** Format: date-time */
            approvalDecidedAt: string | null;
            approvalReason: string;
            /** @description Advances when the title, the description or an attachment changes. */
            contentVersion: number;
            /** Format: uuid */
            creatorId: string;
            /** Format: uuid */
            messageId: string;
            /** Format: uuid */
            sourceMessageId: string | null;
            /** @description The undeleted messages that descend from the card, those of files included. */
            replyCount: number;
            attachmentCount: number;
            subtaskCount: number;
            doneSubtaskCount: number;
            /** Format: date-time */
            completedAt: string | null;
            statusBeforeCompletion: components["schemas"]["TaskStatus"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @description The tasks of a request, the checklists of their subtasks, and what left a session. */
        TaskChanges: {
            tasks: components["schemas"]["Task"][];
            checklists: components["schemas"]["Checklist"][];
            deletions: components["schemas"]["Deletion"][];
        };
        TaskCounts: {
            open: number;
            overdue: number;
            /** @description Open, not overdue, and due before next week. */
            thisWeek: number;
            blocked: number;
            unassigned: number;
            completed: number;
        };
        TaskCreateRequest: {
            title: string;
            description?: string;
            /** Format: uuid */
            sectionId?: string | null;
            /** Format: uuid */
            assigneeId?: string | null;
            priority?: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            recurrence?: components["schemas"]["RecurrenceRequest"] | null;
            status?: components["schemas"]["TaskStatus"];
            color?: string;
            /** Format: double */
            boardOrder?: number;
            needsApproval?: boolean;
            /** Format: uuid */
            approverId?: string | null;
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            sourceMessageId?: string | null;
        };
        TaskDeleteEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            kind: components["schemas"]["ItemKind"];
            sessionCounts: components["schemas"]["SessionCounts"];
        };
        TaskDuplicateRequest: {
            /**
             * Format: uuid
             * @description The id of the copy.
             */
            id?: string;
        };
        TaskIdsRequest: {
            taskIds: string[];
        };
        TaskMoveRequest: {
            /** Format: uuid */
            id: string;
            /**
             * Format: uuid
             * @description The target.
             */
            sessionId: string;
            /**
             * Format: uuid
             * @description By default, the section of the same name.
             */
            sectionId?: string | null;
            /**
             * Format: uuid
             * @description One without access to the target becomes null.
             */
            assigneeId?: string | null;
        };
        TaskPage: {
            nextCursor: string | null;
            results: components["schemas"]["Task"][];
        };
        /** @enum {string} */
        TaskStatus: "created" | "wip" | "pending" | "blocked" | "completed";
        TaskUpdateEvent: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            /** Format: uuid */
            sectionId: string | null;
            title: string;
            description: string;
            /** Format: uuid */
            assigneeId: string | null;
            priority: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt: string | null;
            dueAllDay: boolean;
            recurrence: components["schemas"]["Recurrence"] | null;
            /**
             * Format: uuid
             * @description The task that completing this one created.
             */
            nextOccurrenceId: string | null;
            status: components["schemas"]["TaskStatus"];
            color: string;
            /** Format: double */
            boardOrder: number;
            needsApproval: boolean;
            /** Format: uuid */
            approverId: string | null;
            approval: components["schemas"]["Approval"];
            /** Format: uuid */
            approvalRequesterId: string | null;
            /** Format: uuid */
            approvalDeciderId: string | null;
            /** Format: date-time */
            approvalDecidedAt: string | null;
            approvalReason: string;
            /** @description Advances when the title, the description or an attachment changes. */
            contentVersion: number;
            /** Format: uuid */
            creatorId: string;
            /** Format: uuid */
            messageId: string;
            /** Format: uuid */
            sourceMessageId: string | null;
            /** @description The undeleted messages that descend from the card, those of files included. */
            replyCount: number;
            attachmentCount: number;
            subtaskCount: number;
            doneSubtaskCount: number;
            /** Format: date-time */
            completedAt: string | null;
            statusBeforeCompletion: components["schemas"]["TaskStatus"] | null;
            /** Format: date-time */
            createdAt: string;
            sessionCounts: components["schemas"]["SessionCounts"];
        };
        TaskValuesRequest: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sectionId?: string | null;
            /** Format: uuid */
            assigneeId?: string | null;
            priority?: components["schemas"]["Priority"];
            /** Format: date-time */
            dueAt?: string | null;
            dueAllDay?: boolean;
            status?: components["schemas"]["TaskStatus"];
            previous?: components["schemas"]["PreviousDueDateRequest"];
        };
        TasksCreateRequest: {
            tasks: components["schemas"]["NewTaskRequest"][];
        };
        TasksMoveRequest: {
            tasks: components["schemas"]["TaskMoveRequest"][];
        };
        TasksUpdateRequest: {
            tasks: components["schemas"]["TaskValuesRequest"][];
        };
        Team: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            accountId: string;
            name: string;
            memberIds: string[];
        };
        TeamCreateRequest: {
            name: string;
            /** Format: uuid */
            id?: string;
        };
        TeamMembersAddRequest: {
            userIds: string[];
        };
        TeamPage: {
            nextCursor: string | null;
            results: components["schemas"]["Team"][];
        };
        TextSpan: {
            text: string;
            isEmphasized: boolean;
        };
        TrashEntry: {
            /**
             * Format: uuid
             * @description The id of the item or session.
             */
            id: string;
            kind: components["schemas"]["TrashKind"];
            /** Format: uuid */
            sessionId: string;
            title: string;
            /** @description The folders and files inside a folder. */
            itemCount: number;
            /** Format: uuid */
            deletedById: string;
            /** Format: date-time */
            deletedAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        TrashEntryPage: {
            nextCursor: string | null;
            results: components["schemas"]["TrashEntry"][];
        };
        /** @enum {string} */
        TrashKind: "task" | "event" | "checklist" | "folder" | "file" | "session";
        /** @description An entry was added to the trash, restored or erased. */
        TrashUpdate: {
            /** Format: uuid */
            sessionId: string;
        };
        Typing: {
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            userId: string;
        };
        UnreadCount: {
            /** @description Capped at 10000. */
            count: number;
            /** @description The end of the counted range. */
            lastSequence: number;
        };
        UnreadMarkerRequest: {
            sequence: number;
            /** @description The `readVersion` that you know. An outdated one is ignored. */
            version?: number;
        };
        User: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
        };
        UserPage: {
            nextCursor: string | null;
            results: components["schemas"]["User"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listAccessRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessRequestPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    decideAccessRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                requestId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAccessDecisionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessRequest"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAccounts: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    renameAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedAccountRenameRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAccountInvitations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inviteToAccount: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountInvitationCreateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    rotateInviteCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listLabels: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LabelPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createLabel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LabelCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Label"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setMemberRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMemberUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewMemberRemoval: {
        parameters: {
            query?: {
                /** @description Takes over in each session to which they have access. */
                successorId?: string;
            };
            header?: never;
            path: {
                accountId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeparturePreview"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeMemberWithHandover: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DepartureRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTeams: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createTeam: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                accountId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TeamCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    joinAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountJoinRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountJoinRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccountPreview"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInCodeRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checklistId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checklistId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checklistId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedChecklistUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateChecklistItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                checklistId: string;
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedChecklistItemUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openDirectSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DirectSessionCreateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteEvent: {
        parameters: {
            query?: {
                occurrenceDate?: string;
                /** @description By default `this`, or `all` for a series without `occurrenceDate`. */
                scope?: "this" | "following" | "all";
            };
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateEvent: {
        parameters: {
            query?: {
                occurrenceDate?: string;
                /** @description By default `this`, or `all` for a series without `occurrenceDate`. */
                scope?: "this" | "following" | "all";
            };
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedEventUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEventActivity: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getEventOccurrence: {
        parameters: {
            query?: {
                occurrenceDate?: string;
            };
            header?: never;
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventOccurrence"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/octet-stream": string;
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedFileUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItem"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItem"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                fileId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                folderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteFolder: {
        parameters: {
            query?: {
                /** @description 409 if the folder holds more folders and files, at any depth. */
                maxItemCount?: number;
            };
            header?: never;
            path: {
                folderId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                folderId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedFolderUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteGrant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                grantId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateGrant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                grantId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedGrantUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Grant"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createImport: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                importId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                importId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                importId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedImportCorrectionsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    confirmImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                importId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ImportCorrectionsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    undoImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                importId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInvitation"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInvitation"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resendInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteLabel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                labelId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateLabel: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                labelId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedLabelUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Label"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMeUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["AvatarUploadRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Me"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalendarFeedStatus"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewCalendarFeed"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCalendarFeed: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMyEvents: {
        parameters: {
            query: {
                cursor?: string;
                endsAfter: string;
                limit?: number;
                startsBefore: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMyDueTasks: {
        parameters: {
            query: {
                cursor?: string;
                /** @description Inclusive. */
                dueFrom: string;
                /** @description Exclusive. */
                dueTo: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewUserDeletion: {
        parameters: {
            query?: {
                /** @description Takes over in each session to which they have access. */
                successorId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeparturePreview"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteMeWithHandover: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DepartureRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateDevice: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedDeviceUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportMyData: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": string;
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMyInvitations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedInvitationPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getOverview: {
        parameters: {
            query?: {
                /** @description Only this account's sessions. */
                accountId?: string;
                /** @description 1 (Monday, the default) to 7 (Sunday). */
                firstWeekday?: number;
                /** @description The zone of today and of this week. Defaults to the user's. */
                timeZone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Overview"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOverviewTasks: {
        parameters: {
            query?: {
                /** @description Only this account's sessions. */
                accountId?: string;
                assigneeId?: string;
                cursor?: string;
                /** @description Defaults to open. */
                figure?: "open" | "overdue" | "thisWeek" | "blocked" | "unassigned" | "completed";
                /** @description 1 (Monday, the default) to 7 (Sunday). */
                firstWeekday?: number;
                limit?: number;
                sessionId?: string;
                /** @description The zone of today and of this week. Defaults to the user's. */
                timeZone?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OverviewTaskPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMyReminders: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderList"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSignIns: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActiveSignInPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    endSignIn: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                signInId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openTaskSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMyTasks: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedMessageUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pinMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unpinMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                emoji: string;
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeReaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                emoji: string;
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listReplies: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                messageId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                cursor?: string;
                kind?: "shared" | "status_changed" | "assigned" | "mentioned" | "access_request" | "approval_requested" | "approval_decided" | "due_soon" | "new_messages" | "replied" | "task_changed" | "access_denied" | "event_invited" | "event_changed" | "event_soon";
                limit?: number;
                /** @description Only unread notifications. */
                unread?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FeedPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                notificationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    search: {
        parameters: {
            query?: {
                /** @description Inclusive. */
                createdFrom?: string;
                /** @description Exclusive. */
                createdTo?: string;
                cursor?: string;
                /** @description Required with a cursor. */
                kind?: "sessions" | "messages" | "tasks" | "events" | "checklists" | "files";
                limit?: number;
                /** @description The owner, author, creator, uploader, assignee or attendee. */
                personId?: string;
                priority?: ("low" | "medium" | "high" | "critical")[];
                /** @description Required without a filter. */
                q?: string;
                sessionId?: string;
                status?: ("created" | "wip" | "pending" | "blocked" | "completed")[];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SearchResults"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Section"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteSection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sectionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sectionId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedSectionUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Section"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: {
                archived?: boolean | null;
                cursor?: string;
                /** @description At most 100 ids, separated by commas. */
                ids?: string;
                labelId?: string;
                limit?: number;
                status?: "active" | "on_hold" | "done";
                type?: "chat" | "full";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedSessionEditRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSessionAccessRequests: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessRequestPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createAccessRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccessRequestCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AccessRequest"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getOwnAccessRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OwnAccessRequest"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelAccessRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelMessageOrUpload: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CancellationRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getChanges: {
        parameters: {
            query: {
                afterRevision: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Changes"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listChecklists: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewDeparture: {
        parameters: {
            query?: {
                /** @description Takes over in each session to which they have access. */
                successorId?: string;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeparturePreview"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    leaveSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["DepartureRequest"];
            };
        };
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    duplicateSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionDuplicateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEvents: {
        parameters: {
            query?: {
                cursor?: string;
                endsAfter?: string;
                limit?: number;
                startsBefore?: string;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EventPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createEvent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["EventCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Event"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportSession: {
        parameters: {
            query?: {
                format?: "csv" | "zip";
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/zip": string;
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFiles: {
        parameters: {
            query?: {
                cursor?: string;
                /** @description Only this folder's own files. */
                folderId?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItemPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    uploadFile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["FileUploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItem"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listFolders: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FolderPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createFolder: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FolderCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Folder"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listGrantTargets: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GrantTargetPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listGrants: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GrantPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createGrant: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GrantCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Grant"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSessionImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["ImportUploadRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Import"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSessionInvitations: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InvitationPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inviteToSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionInvitationCreateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMedia: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItemPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMentions: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMessages: {
        parameters: {
            query?: {
                afterRevision?: number;
                /** @description The oldest messages after this one. */
                afterSequence?: number;
                /** @description The page centered on this message. */
                around?: string;
                beforeSequence?: number;
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MessageCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Message"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPeople: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PersonPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPins: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSessionPreferences: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedPreferencesUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionPreferences"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReadMarkerRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSections: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SectionPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createSection: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SectionCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Section"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTasks: {
        parameters: {
            query?: {
                assigneeId?: string[];
                cursor?: string;
                /** @description Inclusive. */
                dueFrom?: string;
                /** @description Exclusive. */
                dueTo?: string;
                limit?: number;
                /** @description Only open tasks whose due time, or whole due day, has passed. */
                overdue?: boolean;
                priority?: ("low" | "medium" | "high" | "critical")[];
                sectionId?: string[];
                status?: ("created" | "wip" | "pending" | "blocked" | "completed")[];
                /** @description The zone in which date-only due dates start. Defaults to the user's. */
                timeZone?: string;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createTasks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TasksCreateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transferSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SessionTransferRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    countUnread: {
        parameters: {
            query: {
                afterSequence: number;
            };
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnreadCount"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markUnread: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnreadMarkerRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionRead"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    checkSync: {
        parameters: {
            query?: {
                /** @description The CRC-32 of each of 1 to 256 buckets, separated by commas. */
                digests?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Sync"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Deletion"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedTaskUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTaskActivity: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActivityPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    decideApproval: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApprovalDecisionRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listAttachments: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FileItemPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listDiscussion: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MessagePage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    duplicateTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["TaskDuplicateRequest"];
            };
        };
        responses: {
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getFollowState: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FollowState"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    followTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unfollowTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listSubtasks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChecklistPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateSubtasks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                taskId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedSubtasksUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Checklist"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteTasks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskIdsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    moveTasks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TasksMoveRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    restoreTasks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TaskIdsRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateTasks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TasksUpdateRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskChanges"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteTeam: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                teamId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    renameTeam: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                teamId: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["PatchedTeamRenameRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addTeamMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                teamId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TeamMembersAddRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeTeamMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                teamId: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listTrash: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                sessionId?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TrashEntryPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    eraseFromTrash: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                trashedId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description No response body */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    restoreFromTrash: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                trashedId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Restoration"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listUsers: {
        parameters: {
            query: {
                /** @description At most 100 ids, separated by commas. */
                ids: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadAvatar: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/webp": string;
                };
            };
            /** @description A client error: 401, 403, 404, 408, 409, 413, 422 or 429. */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
