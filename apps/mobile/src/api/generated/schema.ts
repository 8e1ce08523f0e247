// Generated from apps/api/openapi.yaml by `npm run generate:api`. Do not edit.

export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /** @description Base of paginated lists. A subclass declares `results`. */
        AccountPage: {
            nextCursor: string | null;
            results: components["schemas"]["Account"][];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        AccountUpdate: {
            /** Format: uuid */
            accountId: string;
        };
        /** @enum {string} */
        Approval: "none" | "requested" | "approved" | "rejected";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Changes: {
            revision: number;
            /** @description False when too much changed: the lists are empty and the client must reload. */
            isComplete: boolean;
            messages: components["schemas"]["Message"][];
            tasks: components["schemas"]["Task"][];
            sections: components["schemas"]["Section"][];
            events: components["schemas"]["Event"][];
            checklists: components["schemas"]["Checklist"][];
            folders: components["schemas"]["Folder"][];
            files: components["schemas"]["FileItem"][];
            deletions: components["schemas"]["Deletion"][];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
            /** Format: uuid */
            messageId: string;
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        ChecklistItem: {
            /** Format: uuid */
            id: string;
            text: string;
            done: boolean;
            order: number;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Deletion: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            kind: components["schemas"]["ItemKind"];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Error: {
            code: string;
            message: string;
            fieldErrors: {
                [key: string]: string[];
            };
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
            /** Format: uuid */
            creatorId: string;
            /** Format: uuid */
            messageId: string;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /** @enum {string} */
        GrantLevel: "read" | "comment" | "edit";
        /** @enum {string} */
        ItemKind: "message" | "task" | "section" | "event" | "checklist" | "folder" | "file";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Label: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            accountId: string;
            name: string;
            color: string;
        };
        /** @enum {string} */
        Level: "read" | "comment" | "edit" | "owner";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /** @enum {string} */
        MessageKind: "text" | "task_card" | "event_card" | "checklist_card" | "file" | "system";
        /** @description Messages, newest first, with the items of their cards. */
        MessagePage: {
            nextCursor: string | null;
            results: components["schemas"]["Message"][];
            tasks: components["schemas"]["Task"][];
            events: components["schemas"]["Event"][];
            checklists: components["schemas"]["Checklist"][];
            files: components["schemas"]["FileItem"][];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Notification: {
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
            preview: string;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
            shouldPush: boolean;
        };
        /** @enum {string} */
        NotificationKind: "shared" | "status_changed" | "assigned" | "mentioned" | "access_request" | "approval_requested" | "approval_decided" | "due_soon";
        OutgoingMessageRequest: {
            body: string;
            mentions?: string[];
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            replyToId?: string | null;
            /** Format: uuid */
            sessionId: string;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Person: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
            level: components["schemas"]["Level"];
        };
        /** @enum {string} */
        Priority: "low" | "medium" | "high" | "critical";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Reaction: {
            emoji: string;
            userIds: string[];
        };
        /** @enum {string} */
        RefKind: "message" | "task" | "access_request";
        /** @enum {string} */
        Role: "admin" | "member";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Section: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            sessionId: string;
            revision: number;
            name: string;
            order: number;
        };
        /** @description A session as one user sees it. */
        Session: {
            /** Format: uuid */
            accountId: string;
            /** Format: uuid */
            ownerId: string;
            name: string;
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
            labels: components["schemas"]["Label"][];
            level: components["schemas"]["Level"];
            peopleCount: number;
            /** @description Capped at 100. */
            unreadCount: number;
            readSequence: number;
            lastMessage: components["schemas"]["Message"] | null;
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
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        SessionDelete: {
            /** Format: uuid */
            sessionId: string;
            reason: components["schemas"]["SessionDeletionReason"];
        };
        /** @enum {string} */
        SessionDeletionReason: "deleted" | "access_lost";
        /** @description Base of paginated lists. A subclass declares `results`. */
        SessionPage: {
            nextCursor: string | null;
            results: components["schemas"]["Session"][];
            /** @description The last messages' authors and mentions. */
            users: components["schemas"]["User"][];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        SessionRead: {
            /** Format: uuid */
            sessionId: string;
            readSequence: number;
        };
        SessionRoomRequest: {
            /** Format: uuid */
            sessionId: string;
        };
        /** @enum {string} */
        SessionStatus: "active" | "on_hold" | "done";
        /** @enum {string} */
        SessionType: "chat" | "full";
        /** @description The session's own fields or its access changed. */
        SessionUpdate: {
            /** Format: uuid */
            accountId: string;
            /** Format: uuid */
            ownerId: string;
            name: string;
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
        SignInRequest: {
            /** Format: email */
            email: string;
            code: string;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        SignInResult: {
            token: string;
            user: components["schemas"]["Me"];
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        SocketError: {
            code: string;
            message: string;
            fieldErrors: {
                [key: string]: string[];
            };
            status: number;
        };
        /** @enum {string} */
        TargetType: "user" | "team" | "account";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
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
            creatorId: string;
            /** Format: uuid */
            messageId: string;
            /** Format: uuid */
            sourceMessageId: string | null;
            replyCount: number;
            /** Format: date-time */
            completedAt: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        TaskStatus: "created" | "wip" | "pending" | "blocked" | "completed";
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        Typing: {
            /** Format: uuid */
            sessionId: string;
            /** Format: uuid */
            userId: string;
        };
        /**
         * @description Serializes an object or a dict to JSON primitives.
         *
         *     DRF copies and binds every field per serializer instance; this class does so once per class.
         *     Hence there is no `context`, and a `source` is an attribute path, never a method.
         */
        User: {
            /** Format: uuid */
            id: string;
            displayName: string;
            avatarUrl: string | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
