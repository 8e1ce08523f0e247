openapi: 3.0.3
info:
  title: Threadwork API
  version: 1.0.0
paths:
  /access-requests:
    get:
      operationId: listAccessRequests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - access-requests
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessRequestPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /access-requests/{requestId}:
    patch:
      operationId: decideAccessRequest
      parameters:
      - in: path
        name: requestId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccessDecisionRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessRequest'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts:
    get:
      operationId: listAccounts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createAccount
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}:
    patch:
      operationId: renameAccount
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRenameRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/invitations:
    get:
      operationId: listAccountInvitations
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inviteToAccount
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountInvitationCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/invite-code:
    post:
      operationId: rotateInviteCode
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/labels:
    get:
      operationId: listLabels
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LabelPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createLabel
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabelCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/members:
    get:
      operationId: listMembers
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/members/{userId}:
    patch:
      operationId: setMemberRole
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/members/{userId}/departure:
    get:
      operationId: previewMemberRemoval
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
        description: Takes over in each session to which they have access.
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeparturePreview'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: removeMemberWithHandover
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartureRequest'
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/{accountId}/teams:
    get:
      operationId: listTeams
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - accounts
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTeam
      parameters:
      - in: path
        name: accountId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/join:
    post:
      operationId: joinAccount
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountJoinRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /accounts/preview:
    post:
      operationId: previewAccount
      tags:
      - accounts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountJoinRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountPreview'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: sendSignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signin:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/signout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklists/{checklistId}:
    get:
      operationId: getChecklist
      parameters:
      - in: path
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateChecklist
      parameters:
      - in: path
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChecklistUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteChecklist
      parameters:
      - in: path
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /checklists/{checklistId}/items/{itemId}:
    patch:
      operationId: updateChecklistItem
      parameters:
      - in: path
        name: checklistId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checklists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedChecklistItemUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /direct-sessions:
    post:
      operationId: openDirectSession
      tags:
      - direct-sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DirectSessionCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}:
    get:
      operationId: getEvent
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateEvent
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: occurrenceDate
        schema:
          type: string
          format: date
      - in: query
        name: scope
        schema:
          enum:
          - this
          - following
          - all
          type: string
          minLength: 1
        description: By default `this`, or `all` for a series without `occurrenceDate`.
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedEventUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteEvent
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: occurrenceDate
        schema:
          type: string
          format: date
      - in: query
        name: scope
        schema:
          enum:
          - this
          - following
          - all
          type: string
          minLength: 1
        description: By default `this`, or `all` for a series without `occurrenceDate`.
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/activity:
    get:
      operationId: listEventActivity
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{eventId}/occurrence:
    get:
      operationId: getEventOccurrence
      parameters:
      - in: path
        name: eventId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: occurrenceDate
        schema:
          type: string
          format: date
      tags:
      - events
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventOccurrence'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files/{fileId}:
    get:
      operationId: downloadFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFileUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItem'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files/{fileId}/metadata:
    get:
      operationId: getFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItem'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /files/{fileId}/thumbnail:
    get:
      operationId: downloadThumbnail
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /folders/{folderId}:
    get:
      operationId: getFolder
      parameters:
      - in: path
        name: folderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateFolder
      parameters:
      - in: path
        name: folderId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedFolderUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteFolder
      parameters:
      - in: path
        name: folderId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: maxItemCount
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: 409 if the folder holds more folders and files, at any depth.
      tags:
      - folders
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /grants/{grantId}:
    patch:
      operationId: updateGrant
      parameters:
      - in: path
        name: grantId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - grants
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGrantUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Grant'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteGrant
      parameters:
      - in: path
        name: grantId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - grants
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    post:
      operationId: createImport
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{importId}:
    get:
      operationId: getImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedImportCorrectionsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{importId}/confirm:
    post:
      operationId: confirmImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportCorrectionsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{importId}/undo:
    post:
      operationId: undoImport
      parameters:
      - in: path
        name: importId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/{invitationId}:
    get:
      operationId: getInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInvitation'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: withdrawInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/{invitationId}/accept:
    post:
      operationId: acceptInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInvitation'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/{invitationId}/decline:
    post:
      operationId: declineInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /invitations/{invitationId}/resend:
    post:
      operationId: resendInvitation
      parameters:
      - in: path
        name: invitationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invitations
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /labels/{labelId}:
    patch:
      operationId: updateLabel
      parameters:
      - in: path
        name: labelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLabelUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Label'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteLabel
      parameters:
      - in: path
        name: labelId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - labels
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/avatar:
    put:
      operationId: updateAvatar
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AvatarUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteAvatar
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/calendar-feed:
    get:
      operationId: getCalendarFeed
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeedStatus'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createCalendarFeed
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewCalendarFeed'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteCalendarFeed
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/calendar/events:
    get:
      operationId: listMyEvents
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      - in: query
        name: startsBefore
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/calendar/tasks:
    get:
      operationId: listMyDueTasks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: dueFrom
        schema:
          type: string
          format: date-time
        description: Inclusive.
        required: true
      - in: query
        name: dueTo
        schema:
          type: string
          format: date-time
        description: Exclusive.
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/departure:
    get:
      operationId: previewUserDeletion
      parameters:
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
        description: Takes over in each session to which they have access.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeparturePreview'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: deleteMeWithHandover
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartureRequest'
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/device:
    get:
      operationId: getDevice
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateDevice
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/export:
    get:
      operationId: exportMyData
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/invitations:
    get:
      operationId: listMyInvitations
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceivedInvitationPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/overview:
    get:
      operationId: getOverview
      parameters:
      - in: query
        name: accountId
        schema:
          type: string
          format: uuid
        description: Only this account's sessions.
      - in: query
        name: firstWeekday
        schema:
          type: integer
          maximum: 7
          minimum: 1
        description: 1 (Monday, the default) to 7 (Sunday).
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: The zone of today and of this week. Defaults to the user's.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Overview'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/overview/tasks:
    get:
      operationId: listOverviewTasks
      parameters:
      - in: query
        name: accountId
        schema:
          type: string
          format: uuid
        description: Only this account's sessions.
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: figure
        schema:
          enum:
          - open
          - overdue
          - thisWeek
          - blocked
          - unassigned
          - completed
          type: string
          minLength: 1
        description: Defaults to open.
      - in: query
        name: firstWeekday
        schema:
          type: integer
          maximum: 7
          minimum: 1
        description: 1 (Monday, the default) to 7 (Sunday).
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: sessionId
        schema:
          type: string
          format: uuid
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: The zone of today and of this week. Defaults to the user's.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OverviewTaskPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/reminders:
    get:
      operationId: listMyReminders
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReminderList'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/sign-ins:
    get:
      operationId: listSignIns
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActiveSignInPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/sign-ins/{signInId}:
    delete:
      operationId: endSignIn
      parameters:
      - in: path
        name: signInId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/task-session:
    post:
      operationId: openTaskSession
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/tasks:
    get:
      operationId: listMyTasks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}:
    get:
      operationId: getMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMessageUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/pin:
    put:
      operationId: pinMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unpinMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/reactions/{emoji}:
    put:
      operationId: addReaction
      parameters:
      - in: path
        name: emoji
        schema:
          type: string
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeReaction
      parameters:
      - in: path
        name: emoji
        schema:
          type: string
        required: true
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /messages/{messageId}/replies:
    get:
      operationId: listReplies
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: kind
        schema:
          enum:
          - shared
          - status_changed
          - assigned
          - mentioned
          - access_request
          - approval_requested
          - approval_decided
          - due_soon
          - new_messages
          - replied
          - task_changed
          - access_denied
          - event_invited
          - event_changed
          - event_soon
          type: string
          minLength: 1
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: unread
        schema:
          type: boolean
        description: Only unread notifications.
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: notificationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /search:
    get:
      operationId: search
      parameters:
      - in: query
        name: createdFrom
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: createdTo
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: kind
        schema:
          enum:
          - sessions
          - messages
          - tasks
          - events
          - checklists
          - files
          type: string
          minLength: 1
        description: Required with a cursor.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: personId
        schema:
          type: string
          format: uuid
        description: The owner, author, creator, uploader, assignee or attendee.
      - in: query
        name: priority
        schema:
          type: array
          items:
            enum:
            - low
            - medium
            - high
            - critical
            type: string
      - in: query
        name: q
        schema:
          type: string
          maxLength: 200
        description: Required without a filter.
      - in: query
        name: sessionId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - created
            - wip
            - pending
            - blocked
            - completed
            type: string
      tags:
      - search
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResults'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sections/{sectionId}:
    get:
      operationId: getSection
      parameters:
      - in: path
        name: sectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sections
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateSection
      parameters:
      - in: path
        name: sectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSectionUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteSection
      parameters:
      - in: path
        name: sectionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sections
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions:
    get:
      operationId: listSessions
      parameters:
      - in: query
        name: archived
        schema:
          type: boolean
          nullable: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: At most 100 ids, separated by commas.
      - in: query
        name: labelId
        schema:
          type: string
          format: uuid
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
      - in: query
        name: status
        schema:
          enum:
          - active
          - on_hold
          - done
          type: string
          minLength: 1
      - in: query
        name: type
        schema:
          enum:
          - chat
          - full
          type: string
          minLength: 1
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSession
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}:
    get:
      operationId: getSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSessionEditRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/access-requests:
    get:
      operationId: listSessionAccessRequests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessRequestPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createAccessRequest
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccessRequestCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessRequest'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/access-requests/mine:
    get:
      operationId: getOwnAccessRequest
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAccessRequest'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: cancelAccessRequest
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/cancellations:
    post:
      operationId: cancelMessageOrUpload
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/changes:
    get:
      operationId: getChanges
      parameters:
      - in: query
        name: afterRevision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        required: true
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Changes'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/checklists:
    get:
      operationId: listChecklists
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createChecklist
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ChecklistCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/departure:
    get:
      operationId: previewDeparture
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: successorId
        schema:
          type: string
          format: uuid
        description: Takes over in each session to which they have access.
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeparturePreview'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: leaveSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DepartureRequest'
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/duplicate:
    post:
      operationId: duplicateSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionDuplicateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/events:
    get:
      operationId: listEvents
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: endsAfter
        schema:
          type: string
          format: date-time
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: startsBefore
        schema:
          type: string
          format: date-time
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EventPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createEvent
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/export:
    get:
      operationId: exportSession
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - csv
          - zip
          type: string
          default: csv
          minLength: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/files:
    get:
      operationId: listFiles
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: folderId
        schema:
          type: string
          format: uuid
        description: Only this folder's own files.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItemPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: uploadFile
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FileUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItem'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/folders:
    get:
      operationId: listFolders
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 1000
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FolderPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createFolder
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FolderCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/grant-targets:
    get:
      operationId: listGrantTargets
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GrantTargetPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/grants:
    get:
      operationId: listGrants
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GrantPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createGrant
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GrantCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Grant'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/imports:
    post:
      operationId: createSessionImport
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Import'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/invitations:
    get:
      operationId: listSessionInvitations
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitationPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: inviteToSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionInvitationCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invitation'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/media:
    get:
      operationId: listMedia
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItemPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/mentions:
    get:
      operationId: listMentions
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: afterRevision
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: afterSequence
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        description: The oldest messages after this one.
      - in: query
        name: around
        schema:
          type: string
          format: uuid
        description: The page centered on this message.
      - in: query
        name: beforeSequence
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,10}$
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: sendMessage
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/people:
    get:
      operationId: listPeople
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PersonPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/pins:
    get:
      operationId: listPins
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/preferences:
    patch:
      operationId: updateSessionPreferences
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPreferencesUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionPreferences'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/read:
    post:
      operationId: markRead
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionRead'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/sections:
    get:
      operationId: listSections
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSection
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/tasks:
    get:
      operationId: listTasks
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: dueFrom
        schema:
          type: string
          format: date-time
        description: Inclusive.
      - in: query
        name: dueTo
        schema:
          type: string
          format: date-time
        description: Exclusive.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 2000
          minimum: 1
      - in: query
        name: overdue
        schema:
          type: boolean
        description: Only open tasks whose due time, or whole due day, has passed.
      - in: query
        name: priority
        schema:
          type: array
          items:
            enum:
            - low
            - medium
            - high
            - critical
            type: string
      - in: query
        name: sectionId
        schema:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: status
        schema:
          type: array
          items:
            enum:
            - created
            - wip
            - pending
            - blocked
            - completed
            type: string
      - in: query
        name: timeZone
        schema:
          type: string
          minLength: 1
          maxLength: 64
        description: The zone in which date-only due dates start. Defaults to the
          user's.
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTask
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/tasks/bulk:
    post:
      operationId: createTasks
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TasksCreateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/transfer:
    post:
      operationId: transferSession
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionTransferRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{sessionId}/unread:
    get:
      operationId: countUnread
      parameters:
      - in: query
        name: afterSequence
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
        required: true
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: markUnread
      parameters:
      - in: path
        name: sessionId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UnreadMarkerRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionRead'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    get:
      operationId: checkSync
      parameters:
      - in: query
        name: digests
        schema:
          type: string
          minLength: 1
        description: The CRC-32 of each of 1 to 256 buckets, separated by commas.
      tags:
      - sync
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Sync'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}:
    get:
      operationId: getTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTaskUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/activity:
    get:
      operationId: listTaskActivity
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActivityPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/approval:
    post:
      operationId: decideApproval
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApprovalDecisionRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Task'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/attachments:
    get:
      operationId: listAttachments
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FileItemPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/discussion:
    get:
      operationId: listDiscussion
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/duplicate:
    post:
      operationId: duplicateTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskDuplicateRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/follow:
    get:
      operationId: getFollowState
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FollowState'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: followTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unfollowTask
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/{taskId}/subtasks:
    get:
      operationId: listSubtasks
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChecklistPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateSubtasks
      parameters:
      - in: path
        name: taskId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSubtasksUpdateRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checklist'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/bulk-delete:
    post:
      operationId: deleteTasks
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskIdsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/bulk-move:
    post:
      operationId: moveTasks
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TasksMoveRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/bulk-restore:
    post:
      operationId: restoreTasks
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TaskIdsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tasks/bulk-update:
    post:
      operationId: updateTasks
      tags:
      - tasks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TasksUpdateRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TaskChanges'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams/{teamId}:
    patch:
      operationId: renameTeam
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTeamRenameRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteTeam
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams/{teamId}/members:
    post:
      operationId: addTeamMembers
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamMembersAddRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /teams/{teamId}/members/{userId}:
    delete:
      operationId: removeTeamMember
      parameters:
      - in: path
        name: teamId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - teams
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trash:
    get:
      operationId: listTrash
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 2000
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 200
          minimum: 1
      - in: query
        name: sessionId
        schema:
          type: string
          format: uuid
      tags:
      - trash
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrashEntryPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trash/{trashedId}:
    delete:
      operationId: eraseFromTrash
      parameters:
      - in: path
        name: trashedId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trash
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trash/{trashedId}/restore:
    post:
      operationId: restoreFromTrash
      parameters:
      - in: path
        name: trashedId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trash
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Restoration'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: listUsers
      parameters:
      - in: query
        name: ids
        schema:
          type: string
          minLength: 1
        description: At most 100 ids, separated by commas.
        required: true
      tags:
      - users
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPage'
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{userId}/avatar:
    get:
      operationId: downloadAvatar
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            image/webp:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: 'A client error: 401, 403, 404, 408, 409, 413, 422 or 429.'
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessDecisionState:
      enum:
      - approved
      - denied
      type: string
    AccessRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
        note:
          type: string
        state:
          $ref: '#/components/schemas/AccessRequestState'
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - level
      - note
      - sessionId
      - state
      - userId
    AccessRequestCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
        note:
          type: string
          maxLength: 500
      required:
      - level
    AccessRequestPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/PendingAccessRequest'
        users:
          type: array
          items:
            $ref: '#/components/schemas/User'
          description: The requesters.
      required:
      - nextCursor
      - results
      - users
    AccessRequestState:
      enum:
      - pending
      - approved
      - denied
      type: string
    AccessRequestUpdate:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
      required:
      - sessionId
    Account:
      type: object
      description: An account as one of its members sees it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        ownerId:
          type: string
          format: uuid
        role:
          $ref: '#/components/schemas/Role'
        isPersonal:
          type: boolean
          description: Whether it is the caller's own account.
        inviteCode:
          type: string
          nullable: true
          description: Null unless role is admin.
        memberCount:
          type: integer
      required:
      - id
      - inviteCode
      - isPersonal
      - memberCount
      - name
      - ownerId
      - role
    AccountCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        id:
          type: string
          format: uuid
      required:
      - name
    AccountInvitationCreateRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
        teamIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50
      required:
      - email
    AccountJoinRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 32
      required:
      - inviteCode
    AccountPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Account'
      required:
      - nextCursor
      - results
    AccountPreview:
      type: object
      description: An account as the holder of its invite code sees it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        memberCount:
          type: integer
        isMember:
          type: boolean
      required:
      - id
      - isMember
      - memberCount
      - name
    AccountUpdate:
      type: object
      properties:
        accountId:
          type: string
          format: uuid
      required:
      - accountId
    ActiveSignIn:
      type: object
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          nullable: true
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          description: Up to an hour before the latest request.
        isCurrent:
          type: boolean
          description: Whether this request used its token.
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    ActiveSignInPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActiveSignIn'
      required:
      - nextCursor
      - results
    ActivityAction:
      enum:
      - created
      - changed
      - deleted
      - restored
      - moved
      type: string
    ActivityEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        revision:
          type: integer
          description: The same for the fields of one save.
        actorId:
          type: string
          format: uuid
          nullable: true
        action:
          $ref: '#/components/schemas/ActivityAction'
        field:
          allOf:
          - $ref: '#/components/schemas/ActivityField'
          nullable: true
        before:
          allOf:
          - $ref: '#/components/schemas/ActivityValues'
          nullable: true
        after:
          allOf:
          - $ref: '#/components/schemas/ActivityValues'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - action
      - actorId
      - after
      - before
      - createdAt
      - field
      - id
      - revision
    ActivityField:
      enum:
      - title
      - description
      - notes
      - schedule
      - section
      - assignee
      - priority
      - color
      - status
      - needs_approval
      - approver
      - approval
      - recurrence
      - location
      - attendees
      - reminder
      type: string
    ActivityPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ActivityEntry'
      required:
      - nextCursor
      - results
    ActivityValues:
      type: object
      description: The values of one field of a task or event. The other keys are
        absent.
      properties:
        name:
          type: string
        title:
          type: string
        description:
          type: string
        notes:
          type: string
        location:
          type: string
        text:
          type: string
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        sectionId:
          type: string
          format: uuid
          nullable: true
        sectionName:
          type: string
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        color:
          type: string
        status:
          $ref: '#/components/schemas/TaskStatus'
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        approval:
          $ref: '#/components/schemas/Approval'
        approvalReason:
          type: string
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        attendeeIds:
          type: array
          items:
            type: string
            format: uuid
        reminderMinutes:
          type: integer
          nullable: true
    AnswerRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 200
        value:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - id
      - value
    Approval:
      enum:
      - none
      - requested
      - approved
      - rejected
      type: string
    ApprovalDecisionRequest:
      type: object
      properties:
        approval:
          $ref: '#/components/schemas/Approval'
        reason:
          type: string
          maxLength: 500
        contentVersion:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: That of the task as the approver saw it.
      required:
      - approval
    AvatarUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    Bucket:
      type: object
      properties:
        index:
          type: integer
        fingerprints:
          type: array
          items:
            type: string
      required:
      - fingerprints
      - index
    CalendarFeedStatus:
      type: object
      properties:
        createdAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the feed is off.
        lastFetchedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - createdAt
      - lastFetchedAt
    CancellationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of your message or upload.
      required:
      - id
    Changes:
      type: object
      properties:
        revision:
          type: integer
        isComplete:
          type: boolean
          description: 'False when the client is too far behind: the lists are empty,
            and it reloads.'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        sections:
          type: array
          items:
            $ref: '#/components/schemas/Section'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        checklists:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
        folders:
          type: array
          items:
            $ref: '#/components/schemas/Folder'
        files:
          type: array
          items:
            $ref: '#/components/schemas/FileItem'
      required:
      - checklists
      - deletions
      - events
      - files
      - folders
      - isComplete
      - messages
      - revision
      - sections
      - tasks
    Checklist:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        title:
          type: string
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItem'
        creatorId:
          type: string
          format: uuid
        taskId:
          type: string
          format: uuid
          nullable: true
          description: Set for a task's subtasks.
        messageId:
          type: string
          format: uuid
          description: For subtasks, the card of their task.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - creatorId
      - id
      - items
      - messageId
      - revision
      - sessionId
      - taskId
      - title
    ChecklistCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 200
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemInputRequest'
          maxItems: 200
      required:
      - title
    ChecklistItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        done:
          type: boolean
        order:
          type: integer
      required:
      - done
      - id
      - order
      - text
    ChecklistItemInputRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        done:
          type: boolean
        previous:
          $ref: '#/components/schemas/PreviousChecklistItemRequest'
      required:
      - text
    ChecklistItemMoveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        afterId:
          type: string
          format: uuid
          nullable: true
          description: Null moves the item to the top.
      required:
      - afterId
      - id
    ChecklistPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
      required:
      - nextCursor
      - results
    ColumnCorrectionRequest:
      type: object
      properties:
        index:
          type: integer
          maximum: 499
          minimum: 0
        field:
          $ref: '#/components/schemas/ImportField'
      required:
      - field
      - index
    ConflictField:
      enum:
      - name
      - title
      - description
      - notes
      - location
      - text
      - schedule
      type: string
    DeletedChecklistItemRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 500
        id:
          type: string
          format: uuid
      required:
      - id
    Deletion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        kind:
          $ref: '#/components/schemas/ItemKind'
      required:
      - id
      - kind
      - revision
      - sessionId
    DeparturePreview:
      type: object
      description: Covers only the sessions that the caller can reach.
      properties:
        version:
          type: string
          description: Send it as `previewVersion`.
        assignedTaskCount:
          type: integer
          description: Open tasks assigned to the user.
        approverTaskCount:
          type: integer
          description: Open tasks that the user approves.
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/SessionHandover'
          description: The first 500 by name.
        unlistedSessionCount:
          type: integer
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/SuccessorCandidate'
      required:
      - approverTaskCount
      - assignedTaskCount
      - candidates
      - sessions
      - unlistedSessionCount
      - version
    DepartureRequest:
      type: object
      properties:
        successorId:
          type: string
          format: uuid
          description: Takes over in each session to which they have access.
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/SessionSuccessorRequest'
          description: Overrides `successorId` for these sessions.
          maxItems: 500
        reassignTasks:
          type: boolean
          description: False unassigns the open tasks. By default, true if a successor
            is named.
        previewVersion:
          type: string
          minLength: 1
          maxLength: 64
    Device:
      type: object
      properties:
        quietHours:
          allOf:
          - $ref: '#/components/schemas/QuietHours'
          nullable: true
        pushEnabled:
          type: boolean
          description: False stops every push and email.
        prefs:
          type: object
          additionalProperties:
            type: boolean
          description: By NotificationKind.
      required:
      - prefs
      - pushEnabled
      - quietHours
    DirectSessionCreateRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    EditConflict:
      type: object
      properties:
        field:
          $ref: '#/components/schemas/ConflictField'
        itemId:
          type: string
          format: uuid
          nullable: true
          description: The checklist item for `text`, or the task of a bulk update.
        stored:
          allOf:
          - $ref: '#/components/schemas/FieldValues'
          nullable: true
          description: Null for a deleted checklist item.
        changedById:
          type: string
          format: uuid
          nullable: true
        changedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - changedAt
      - changedById
      - field
      - itemId
      - stored
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/EditConflict'
          description: For `edit_conflict`.
      required:
      - code
      - fieldErrors
      - message
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        notes:
          type: string
        location:
          type: string
        attendeeIds:
          type: array
          items:
            type: string
            format: uuid
          description: Empty for everyone with access.
        reminderMinutes:
          type: integer
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        seriesId:
          type: string
          format: uuid
          nullable: true
          description: For an occurrence that was edited individually.
        occurrenceDate:
          type: string
          format: date
          nullable: true
          description: The date that the rule of its series gives this occurrence.
        mergedOverrideId:
          type: string
          format: uuid
          nullable: true
          description: The edited occurrence that this event replaced when its repeat
            was removed.
        creatorId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
      required:
      - allDay
      - attendeeIds
      - creatorId
      - endAt
      - id
      - location
      - mergedOverrideId
      - messageId
      - notes
      - occurrenceDate
      - recurrence
      - reminderMinutes
      - revision
      - seriesId
      - sessionId
      - startAt
      - title
    EventCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        notes:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 500
        attendeeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        reminderMinutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - endAt
      - startAt
      - title
    EventHitPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
      required:
      - nextCursor
      - results
    EventOccurrence:
      type: object
      description: An Event with the `startAt`, `endAt` and `occurrenceDate` of one
        of its occurrences.
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        title:
          type: string
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        notes:
          type: string
        location:
          type: string
        attendeeIds:
          type: array
          items:
            type: string
            format: uuid
          description: Empty for everyone with access.
        reminderMinutes:
          type: integer
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        seriesId:
          type: string
          format: uuid
          nullable: true
          description: For an occurrence that was edited individually.
        occurrenceDate:
          type: string
          format: date
          nullable: true
          description: The date that the rule of its series gives this occurrence.
        mergedOverrideId:
          type: string
          format: uuid
          nullable: true
          description: The edited occurrence that this event replaced when its repeat
            was removed.
        creatorId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        firstStartAt:
          type: string
          format: date-time
          description: The `startAt` of the Event itself.
        firstEndAt:
          type: string
          format: date-time
          description: The `endAt` of the Event itself.
      required:
      - allDay
      - attendeeIds
      - creatorId
      - endAt
      - firstEndAt
      - firstStartAt
      - id
      - location
      - mergedOverrideId
      - messageId
      - notes
      - occurrenceDate
      - recurrence
      - reminderMinutes
      - revision
      - seriesId
      - sessionId
      - startAt
      - title
    EventPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EventOccurrence'
      required:
      - nextCursor
      - results
    FeedEntry:
      type: object
      description: A Notification with its display text.
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/NotificationKind'
        sessionId:
          type: string
          format: uuid
        sessionName:
          type: string
        actorId:
          type: string
          format: uuid
          nullable: true
        refId:
          type: string
          format: uuid
          nullable: true
        refKind:
          allOf:
          - $ref: '#/components/schemas/RefKind'
          nullable: true
        occurrenceDate:
          type: string
          format: date
          nullable: true
        reminderKey:
          type: string
          nullable: true
          description: The `key` of the same reminder in /me/reminders.
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
        refDeleted:
          type: boolean
        isSummary:
          type: boolean
          description: Whether it counts several tasks, of which `refId` is the first.
        headline:
          type: array
          items:
            $ref: '#/components/schemas/TextSpan'
        preview:
          type: string
          description: One line about the item's current state.
        previewParts:
          allOf:
          - $ref: '#/components/schemas/PreviewParts'
          nullable: true
        shouldPush:
          type: boolean
          description: False once read, in quiet hours, or when the Device or the
            level disables it.
      required:
      - actorId
      - createdAt
      - headline
      - id
      - isSummary
      - kind
      - occurrenceDate
      - preview
      - read
      - refDeleted
      - refId
      - refKind
      - reminderKey
      - sessionId
      - sessionName
      - shouldPush
    FeedPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FeedEntry'
        unreadCount:
          type: integer
          description: Ignores the filters.
        badgeCount:
          type: integer
          description: '`unreadCount` without the entries of sessions at the level
            `none`.'
        unreadMentionCount:
          type: integer
          description: Ignores the filters.
        isQuietTime:
          type: boolean
          description: Pushes are held back until it is false.
      required:
      - badgeCount
      - isQuietTime
      - nextCursor
      - results
      - unreadCount
      - unreadMentionCount
    FieldValues:
      type: object
      description: The values of one text field or one schedule. The other keys are
        absent.
      properties:
        name:
          type: string
        title:
          type: string
        description:
          type: string
        notes:
          type: string
        location:
          type: string
        text:
          type: string
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
    FileHitPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FileItem'
      required:
      - nextCursor
      - results
    FileItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        folderId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        mime:
          type: string
        sizeBytes:
          type: integer
        isImage:
          type: boolean
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
        hasThumbnail:
          type: boolean
        uploaderId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - folderId
      - hasThumbnail
      - height
      - id
      - isImage
      - messageId
      - mime
      - name
      - revision
      - sessionId
      - sizeBytes
      - uploaderId
      - width
    FileItemPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/FileItem'
      required:
      - nextCursor
      - results
    FileUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          description: Overrides the part's file name.
          maxLength: 255
        folderId:
          type: string
          format: uuid
          nullable: true
        replyToId:
          type: string
          format: uuid
          nullable: true
      required:
      - file
    Folder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        parentId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - name
      - parentId
      - revision
      - sessionId
    FolderCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 255
        parentId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - name
    FolderPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Folder'
      required:
      - nextCursor
      - results
    FollowState:
      type: object
      properties:
        isFollowing:
          type: boolean
      required:
      - isFollowing
    Grant:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
      required:
      - id
      - level
      - sessionId
      - targetId
      - targetType
    GrantCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
      required:
      - level
      - targetId
      - targetType
    GrantLevel:
      enum:
      - read
      - comment
      - edit
      type: string
    GrantPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Grant'
      required:
      - nextCursor
      - results
    GrantTarget:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        name:
          type: string
        memberCount:
          type: integer
        email:
          type: string
          format: email
          nullable: true
          description: For a member of your account.
      required:
      - email
      - memberCount
      - name
      - targetId
      - targetType
    GrantTargetPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/GrantTarget'
      required:
      - nextCursor
      - results
    HandoverOutcome:
      enum:
      - transferred
      - kept
      - moved
      - deleted
      type: string
    Health:
      type: object
      properties:
        service:
          type: string
          description: Always "threadwork".
        status:
          type: string
          description: Always "ok".
        redis:
          $ref: '#/components/schemas/RedisStatus'
        storage:
          $ref: '#/components/schemas/StorageStatus'
      required:
      - redis
      - service
      - status
      - storage
    Import:
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ImportState'
        format:
          $ref: '#/components/schemas/ImportFormat'
        fileName:
          type: string
        sessionId:
          type: string
          format: uuid
          nullable: true
          description: Null until a new one exists.
        accountId:
          type: string
          format: uuid
          nullable: true
          description: Only for a new session.
        sessionName:
          type: string
        progress:
          type: integer
          description: From 0 to 100.
        error:
          type: string
          nullable: true
          description: Why it failed.
        blocker:
          type: string
          nullable: true
          description: Why it can't be confirmed yet.
        counts:
          $ref: '#/components/schemas/ImportCounts'
        questions:
          type: array
          items:
            $ref: '#/components/schemas/ImportQuestion'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        statuses:
          type: array
          items:
            $ref: '#/components/schemas/ImportStatus'
        people:
          type: array
          items:
            $ref: '#/components/schemas/ImportPerson'
        report:
          type: array
          items:
            $ref: '#/components/schemas/ImportReportEntry'
      required:
      - accountId
      - blocker
      - columns
      - counts
      - error
      - fileName
      - format
      - id
      - people
      - progress
      - questions
      - report
      - sessionId
      - sessionName
      - state
      - statuses
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        name:
          type: string
        examples:
          type: array
          items:
            type: string
        field:
          $ref: '#/components/schemas/ImportField'
      required:
      - examples
      - field
      - index
      - name
    ImportCorrectionsRequest:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ColumnCorrectionRequest'
          maxItems: 500
        statuses:
          type: array
          items:
            $ref: '#/components/schemas/StatusCorrectionRequest'
          maxItems: 200
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonCorrectionRequest'
          maxItems: 200
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerRequest'
          maxItems: 4
        sessionName:
          type: string
          minLength: 1
          description: Only for a new session.
          maxLength: 80
    ImportCounts:
      type: object
      properties:
        tasks:
          type: integer
        sections:
          type: integer
        people:
          type: integer
        subtasks:
          type: integer
        comments:
          type: integer
        skipped:
          type: integer
          description: Rows and cards that become no task.
      required:
      - comments
      - people
      - sections
      - skipped
      - subtasks
      - tasks
    ImportField:
      enum:
      - title
      - description
      - status
      - completed
      - priority
      - section
      - section_order
      - assignee
      - assignee_email
      - due
      - time_zone
      - repeat
      - subtasks
      - parent
      - needs_approval
      - approver
      - approver_email
      - approval
      - color
      - extra
      - ignore
      type: string
    ImportFormat:
      enum:
      - trello
      - asana
      - todoist
      - spreadsheet
      type: string
    ImportOption:
      type: object
      properties:
        value:
          type: string
        label:
          type: string
      required:
      - label
      - value
    ImportPerson:
      type: object
      properties:
        name:
          type: string
        taskCount:
          type: integer
        userId:
          type: string
          format: uuid
          nullable: true
      required:
      - name
      - taskCount
      - userId
    ImportQuestion:
      type: object
      properties:
        id:
          type: string
        kind:
          $ref: '#/components/schemas/ImportQuestionKind'
        text:
          type: string
        options:
          type: array
          items:
            $ref: '#/components/schemas/ImportOption'
        answer:
          type: string
          nullable: true
      required:
      - answer
      - id
      - kind
      - options
      - text
    ImportQuestionKind:
      enum:
      - encoding
      - sheet
      - header
      - date_order
      type: string
    ImportReportEntry:
      type: object
      properties:
        kind:
          type: string
        message:
          type: string
        count:
          type: integer
        examples:
          type: array
          items:
            type: string
      required:
      - count
      - examples
      - kind
      - message
    ImportState:
      enum:
      - preview
      - running
      - done
      - failed
      - undoing
      - undone
      type: string
    ImportStatus:
      type: object
      properties:
        value:
          type: string
        taskCount:
          type: integer
        status:
          allOf:
          - $ref: '#/components/schemas/TaskStatus'
          nullable: true
      required:
      - status
      - taskCount
      - value
    ImportUploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        id:
          type: string
          format: uuid
      required:
      - file
    InitialGrantRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
      required:
      - level
      - targetId
      - targetType
    Invitation:
      type: object
      description: An invitation as an admin of its account, or the owner of its session,
        sees it.
      properties:
        id:
          type: string
          format: uuid
        accountId:
          type: string
          format: uuid
          nullable: true
          description: Null for a session.
        sessionId:
          type: string
          format: uuid
          nullable: true
          description: Null for an account.
        level:
          allOf:
          - $ref: '#/components/schemas/GrantLevel'
          nullable: true
          description: Null for an account.
        state:
          $ref: '#/components/schemas/InvitationState'
        sentAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        email:
          type: string
          format: email
        teamIds:
          type: array
          items:
            type: string
          readOnly: true
        isUndeliverable:
          type: boolean
          description: Whether its latest email failed.
      required:
      - accountId
      - email
      - expiresAt
      - id
      - isUndeliverable
      - level
      - sentAt
      - sessionId
      - state
      - teamIds
    InvitationPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Invitation'
      required:
      - nextCursor
      - results
    InvitationState:
      enum:
      - pending
      - accepted
      - declined
      - expired
      type: string
    ItemKind:
      enum:
      - message
      - task
      - section
      - event
      - checklist
      - folder
      - file
      type: string
    Label:
      type: object
      properties:
        id:
          type: string
          format: uuid
        accountId:
          type: string
          format: uuid
        name:
          type: string
        color:
          type: string
      required:
      - accountId
      - color
      - id
      - name
    LabelCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        id:
          type: string
          format: uuid
      required:
      - color
      - name
    LabelPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Label'
      required:
      - nextCursor
      - results
    Level:
      enum:
      - read
      - comment
      - edit
      - owner
      type: string
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        email:
          type: string
          format: email
        accountId:
          type: string
          format: uuid
        timeZone:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - accountId
      - avatarUrl
      - createdAt
      - displayName
      - email
      - id
      - timeZone
    Member:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
          format: email
        avatarUrl:
          type: string
          nullable: true
        role:
          $ref: '#/components/schemas/Role'
        joinedAt:
          type: string
          format: date-time
        isPermanent:
          type: boolean
          description: Whether the account is this member's personal one, where they
            stay an admin.
      required:
      - avatarUrl
      - displayName
      - email
      - id
      - isPermanent
      - joinedAt
      - role
    MemberPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - nextCursor
      - results
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        sequence:
          type: integer
        authorId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MessageKind'
        body:
          type: string
          description: A mention appears as <@userId>.
        mentions:
          type: array
          items:
            type: string
            format: uuid
        mentionsEveryone:
          type: boolean
        refId:
          type: string
          format: uuid
          nullable: true
        replyTo:
          allOf:
          - $ref: '#/components/schemas/Quote'
          nullable: true
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
        pinnedAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
          nullable: true
        deleted:
          type: boolean
      required:
      - authorId
      - body
      - createdAt
      - deleted
      - editedAt
      - id
      - kind
      - mentions
      - mentionsEveryone
      - pinnedAt
      - reactions
      - refId
      - replyTo
      - revision
      - sequence
      - sessionId
    MessageAck:
      type: object
      description: Has either `message` or `error`.
      properties:
        message:
          $ref: '#/components/schemas/Message'
        error:
          $ref: '#/components/schemas/SocketError'
    MessageCreateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          description: At most 4000 code points. A mention token counts as one.
          maxLength: 11600
        mentions:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        mentionsEveryone:
          type: boolean
          description: Mentions everyone with access. Needs Edit.
        id:
          type: string
          format: uuid
        replyToId:
          type: string
          format: uuid
          nullable: true
      required:
      - body
    MessageHitPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
      required:
      - nextCursor
      - results
    MessageKind:
      enum:
      - text
      - task_card
      - event_card
      - checklist_card
      - file
      - system
      type: string
    MessagePage:
      type: object
      description: Messages, newest first, with the items of their cards and the tasks
        made from them.
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        checklists:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
        files:
          type: array
          items:
            $ref: '#/components/schemas/FileItem'
      required:
      - checklists
      - events
      - files
      - nextCursor
      - results
      - tasks
    NewCalendarFeed:
      type: object
      properties:
        url:
          type: string
          description: No other response holds it.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - url
    NewTaskRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        sectionId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatus'
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
      required:
      - id
      - title
    NotificationKind:
      enum:
      - shared
      - status_changed
      - assigned
      - mentioned
      - access_request
      - approval_requested
      - approval_decided
      - due_soon
      - new_messages
      - replied
      - task_changed
      - access_denied
      - event_invited
      - event_changed
      - event_soon
      type: string
    NotificationRenewal:
      type: object
      description: The fields of the session's unread `new_messages` entry that a
        newer message changed.
      properties:
        sessionId:
          type: string
          format: uuid
        actorId:
          type: string
          format: uuid
        refId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        headline:
          type: array
          items:
            $ref: '#/components/schemas/TextSpan'
        preview:
          type: string
        shouldPush:
          type: boolean
      required:
      - actorId
      - createdAt
      - headline
      - preview
      - refId
      - sessionId
      - shouldPush
    NotificationUpdate:
      type: object
      properties:
        readIds:
          type: array
          items:
            type: string
            format: uuid
          description: These entries became read, and nothing else changed. If absent,
            fetch the feed.
    NotifyLevel:
      enum:
      - all
      - relevant
      - none
      type: string
    OutgoingMessageRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          description: At most 4000 code points. A mention token counts as one.
          maxLength: 11600
        mentions:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        mentionsEveryone:
          type: boolean
          description: Mentions everyone with access. Needs Edit.
        id:
          type: string
          format: uuid
        replyToId:
          type: string
          format: uuid
          nullable: true
        sessionId:
          type: string
          format: uuid
      required:
      - body
      - id
      - sessionId
    Overview:
      type: object
      properties:
        counts:
          $ref: '#/components/schemas/TaskCounts'
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonLoad'
        personCount:
          type: integer
          description: '`people` has the first 500.'
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/SessionProgress'
        sessionCount:
          type: integer
          description: '`sessions` has the first 500.'
        users:
          type: array
          items:
            $ref: '#/components/schemas/OverviewUser'
      required:
      - counts
      - people
      - personCount
      - sessionCount
      - sessions
      - users
    OverviewTaskPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        counts:
          allOf:
          - $ref: '#/components/schemas/TaskCounts'
          description: Every figure of the same account, person and session.
      required:
      - counts
      - nextCursor
      - results
    OverviewUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        email:
          type: string
          format: email
          nullable: true
          description: Null unless you share an account.
      required:
      - avatarUrl
      - displayName
      - email
      - id
    OwnAccessRequest:
      type: object
      properties:
        request:
          allOf:
          - $ref: '#/components/schemas/AccessRequest'
          nullable: true
      required:
      - request
    PatchedAccessDecisionRequest:
      type: object
      properties:
        state:
          $ref: '#/components/schemas/AccessDecisionState'
        level:
          allOf:
          - $ref: '#/components/schemas/GrantLevel'
          description: Defaults to the requested level.
    PatchedAccountRenameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
    PatchedChecklistItemUpdateRequest:
      type: object
      properties:
        done:
          type: boolean
    PatchedChecklistUpdateRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemInputRequest'
          description: Items to add or change. Items that are not listed are kept.
          maxItems: 200
        deletedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        itemOrder:
          type: array
          items:
            type: string
            format: uuid
          description: Item ids in their new order. Items that are not listed follow
            them.
          maxItems: 200
        itemMoves:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemMoveRequest'
          description: Applied last, in order. Each changes the position of one item.
          maxItems: 200
        previous:
          $ref: '#/components/schemas/PreviousChecklistRequest'
        title:
          type: string
          minLength: 1
          maxLength: 200
    PatchedDeviceUpdateRequest:
      type: object
      properties:
        quietHours:
          allOf:
          - $ref: '#/components/schemas/QuietHoursRequest'
          nullable: true
        pushEnabled:
          type: boolean
        prefs:
          type: object
          additionalProperties:
            type: boolean
          description: By NotificationKind. Omitted kinds keep their value.
    PatchedEventUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        notes:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 500
        attendeeIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        reminderMinutes:
          type: integer
          maximum: 40320
          minimum: 0
          nullable: true
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        previous:
          $ref: '#/components/schemas/PreviousEventRequest'
    PatchedFileUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 255
        folderId:
          type: string
          format: uuid
          nullable: true
        previous:
          $ref: '#/components/schemas/PreviousFileRequest'
    PatchedFolderUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 255
        parentId:
          type: string
          format: uuid
          nullable: true
        previous:
          $ref: '#/components/schemas/PreviousFolderRequest'
    PatchedGrantUpdateRequest:
      type: object
      properties:
        level:
          $ref: '#/components/schemas/GrantLevel'
    PatchedImportCorrectionsRequest:
      type: object
      properties:
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ColumnCorrectionRequest'
          maxItems: 500
        statuses:
          type: array
          items:
            $ref: '#/components/schemas/StatusCorrectionRequest'
          maxItems: 200
        people:
          type: array
          items:
            $ref: '#/components/schemas/PersonCorrectionRequest'
          maxItems: 200
        answers:
          type: array
          items:
            $ref: '#/components/schemas/AnswerRequest'
          maxItems: 4
        sessionName:
          type: string
          minLength: 1
          description: Only for a new session.
          maxLength: 80
    PatchedLabelUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        previous:
          $ref: '#/components/schemas/PreviousLabelRequest'
    PatchedMeUpdateRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
        accountId:
          type: string
          format: uuid
    PatchedMemberUpdateRequest:
      type: object
      properties:
        role:
          $ref: '#/components/schemas/Role'
    PatchedMessageUpdateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          description: At most 4000 code points. A mention token counts as one.
          maxLength: 11600
        mentions:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        mentionsEveryone:
          type: boolean
          description: Mentions everyone with access. Needs Edit.
    PatchedPreferencesUpdateRequest:
      type: object
      properties:
        notify:
          $ref: '#/components/schemas/NotifyLevel'
        pinned:
          type: boolean
    PatchedSectionUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        order:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The zero-based index to move the section to.
        previous:
          $ref: '#/components/schemas/PreviousSectionRequest'
    PatchedSessionEditRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        type:
          $ref: '#/components/schemas/SessionType'
        description:
          type: string
          maxLength: 2000
        labelIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        status:
          $ref: '#/components/schemas/SessionStatus'
        archived:
          type: boolean
        previous:
          $ref: '#/components/schemas/PreviousSessionRequest'
    PatchedSubtasksUpdateRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemInputRequest'
          description: Items to add or change. Items that are not listed are kept.
          maxItems: 200
        deletedItemIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        itemOrder:
          type: array
          items:
            type: string
            format: uuid
          description: Item ids in their new order. Items that are not listed follow
            them.
          maxItems: 200
        itemMoves:
          type: array
          items:
            $ref: '#/components/schemas/ChecklistItemMoveRequest'
          description: Applied last, in order. Each changes the position of one item.
          maxItems: 200
        previous:
          $ref: '#/components/schemas/PreviousSubtasksRequest'
    PatchedTaskUpdateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        sectionId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatus'
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        boardOrder:
          type: number
          format: double
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        previous:
          $ref: '#/components/schemas/PreviousTaskRequest'
    PatchedTeamRenameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        previous:
          $ref: '#/components/schemas/PreviousTeamRequest'
    PendingAccessRequest:
      type: object
      description: A request as the session's owner sees it.
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        level:
          $ref: '#/components/schemas/GrantLevel'
        note:
          type: string
        state:
          $ref: '#/components/schemas/AccessRequestState'
        createdAt:
          type: string
          format: date-time
        email:
          type: string
          format: email
        isOutside:
          type: boolean
          description: Not a member of the session's account.
      required:
      - createdAt
      - email
      - id
      - isOutside
      - level
      - note
      - sessionId
      - state
      - userId
    Person:
      type: object
      description: A user as one viewer sees them, so never the payload of an event.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        email:
          type: string
          format: email
          nullable: true
          description: Null unless you may see it.
        isOutside:
          type: boolean
          description: Not a member of the session's account.
        level:
          $ref: '#/components/schemas/Level'
      required:
      - avatarUrl
      - displayName
      - email
      - id
      - isOutside
      - level
    PersonCorrectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        userId:
          type: string
          format: uuid
          nullable: true
      required:
      - name
      - userId
    PersonLoad:
      type: object
      properties:
        open:
          type: integer
        overdue:
          type: integer
        thisWeek:
          type: integer
          description: Open, not overdue, and due before next week.
        userId:
          type: string
          format: uuid
      required:
      - open
      - overdue
      - thisWeek
      - userId
    PersonPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Person'
      required:
      - nextCursor
      - results
    PreviewParts:
      type: object
      description: A text as `prefix`, then `at` in the client's own date and clock
        format, then `suffix`.
      properties:
        prefix:
          type: string
        at:
          type: string
          format: date-time
        allDay:
          type: boolean
          description: '`at` is a calendar date, as midnight UTC.'
        suffix:
          type: string
      required:
      - allDay
      - at
      - prefix
      - suffix
    PreviousChecklistItemRequest:
      type: object
      properties:
        text:
          type: string
          maxLength: 500
    PreviousChecklistRequest:
      type: object
      properties:
        deletedItems:
          type: array
          items:
            $ref: '#/components/schemas/DeletedChecklistItemRequest'
          description: The text that the editor saw for each of `deletedItemIds`.
          maxItems: 200
        title:
          type: string
          maxLength: 200
    PreviousDueDateRequest:
      type: object
      properties:
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
    PreviousEventRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        allDay:
          type: boolean
        notes:
          type: string
          maxLength: 10000
        location:
          type: string
          maxLength: 500
    PreviousFileRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 255
    PreviousFolderRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 255
    PreviousLabelRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 40
    PreviousSectionRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
    PreviousSessionRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        description:
          type: string
          maxLength: 2000
    PreviousSubtasksRequest:
      type: object
      properties:
        deletedItems:
          type: array
          items:
            $ref: '#/components/schemas/DeletedChecklistItemRequest'
          description: The text that the editor saw for each of `deletedItemIds`.
          maxItems: 200
    PreviousTaskRequest:
      type: object
      properties:
        title:
          type: string
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
    PreviousTeamRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
    Priority:
      enum:
      - low
      - medium
      - high
      - critical
      type: string
    QuietHours:
      type: object
      description: Each day from `start` until `end`, as HH:MM in the user's time
        zone.
      properties:
        start:
          type: string
          example: '22:00'
        end:
          type: string
          example: '22:00'
      required:
      - end
      - start
    QuietHoursRequest:
      type: object
      description: Each day from `start` until `end`, as HH:MM in the user's time
        zone.
      properties:
        start:
          type: string
          example: '22:00'
        end:
          type: string
          example: '22:00'
      required:
      - end
      - start
    Quote:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sequence:
          type: integer
        authorId:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/MessageKind'
        body:
          type: string
        deleted:
          type: boolean
        refId:
          type: string
          format: uuid
          nullable: true
      required:
      - authorId
      - body
      - deleted
      - id
      - kind
      - refId
      - sequence
    Reaction:
      type: object
      properties:
        emoji:
          type: string
        userIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - emoji
      - userIds
    ReadMarkerRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The `readVersion` that you know. An outdated one is ignored.
        mentionSequences:
          type: array
          items:
            type: integer
            maximum: 2147483647
            minimum: 0
          description: The mentions and replies that were seen. By default, all up
            to `sequence`.
          maxItems: 100
      required:
      - sequence
    ReceivedInvitation:
      type: object
      description: An invitation as its recipient sees it.
      properties:
        id:
          type: string
          format: uuid
        accountId:
          type: string
          format: uuid
          nullable: true
          description: Null for a session.
        sessionId:
          type: string
          format: uuid
          nullable: true
          description: Null for an account.
        level:
          allOf:
          - $ref: '#/components/schemas/GrantLevel'
          nullable: true
          description: Null for an account.
        state:
          $ref: '#/components/schemas/InvitationState'
        sentAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
        name:
          type: string
          description: Of the account or session.
        senderName:
          type: string
        senderEmail:
          type: string
          format: email
      required:
      - accountId
      - expiresAt
      - id
      - level
      - name
      - senderEmail
      - senderName
      - sentAt
      - sessionId
      - state
    ReceivedInvitationPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvitation'
      required:
      - nextCursor
      - results
    Recurrence:
      type: object
      properties:
        rule:
          type: string
          description: An RFC 5545 RRULE, daily or less often, such as FREQ=WEEKLY;BYDAY=MO.
          maxLength: 500
        timeZone:
          type: string
          description: The zone in which the time of day stays the same.
          maxLength: 64
      required:
      - rule
      - timeZone
    RecurrenceRequest:
      type: object
      properties:
        rule:
          type: string
          minLength: 1
          description: An RFC 5545 RRULE, daily or less often, such as FREQ=WEEKLY;BYDAY=MO.
          maxLength: 500
        timeZone:
          type: string
          minLength: 1
          description: The zone in which the time of day stays the same.
          maxLength: 64
      required:
      - rule
      - timeZone
    RedisStatus:
      enum:
      - ok
      - unavailable
      type: string
    RefKind:
      enum:
      - message
      - task
      - event
      - access_request
      type: string
    Reminder:
      type: object
      properties:
        key:
          type: string
          description: The `reminderKey` of the matching Notification.
        remindAt:
          type: string
          format: date-time
        title:
          type: string
        body:
          type: string
        bodyParts:
          allOf:
          - $ref: '#/components/schemas/PreviewParts'
          nullable: true
        kind:
          $ref: '#/components/schemas/NotificationKind'
        sessionId:
          type: string
          format: uuid
        refKind:
          $ref: '#/components/schemas/RefKind'
        refId:
          type: string
          format: uuid
        occurrenceDate:
          type: string
          format: date
          nullable: true
      required:
      - body
      - key
      - kind
      - occurrenceDate
      - refId
      - refKind
      - remindAt
      - sessionId
      - title
    ReminderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Reminder'
      required:
      - results
    Restoration:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/TrashKind'
        sessionId:
          type: string
          format: uuid
      required:
      - id
      - kind
      - sessionId
    Role:
      enum:
      - admin
      - member
      type: string
    SearchResults:
      type: object
      properties:
        sessions:
          $ref: '#/components/schemas/SessionHitPage'
        messages:
          $ref: '#/components/schemas/MessageHitPage'
        tasks:
          $ref: '#/components/schemas/TaskPage'
        events:
          $ref: '#/components/schemas/EventHitPage'
        checklists:
          $ref: '#/components/schemas/ChecklistPage'
        files:
          $ref: '#/components/schemas/FileHitPage'
      required:
      - checklists
      - events
      - files
      - messages
      - sessions
      - tasks
    Section:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        name:
          type: string
        order:
          type: integer
      required:
      - id
      - name
      - order
      - revision
      - sessionId
    SectionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - name
    SectionPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Section'
      required:
      - nextCursor
      - results
    Session:
      type: object
      description: A session as one user sees it.
      properties:
        taskCount:
          type: integer
        completedTaskCount:
          type: integer
        accountId:
          type: string
          format: uuid
          readOnly: true
          description: The nil UUID for a direct session, which belongs to no account.
        ownerId:
          type: string
          format: uuid
          description: For a direct session, the user who started it, who has no further
            rights.
        description:
          type: string
        type:
          $ref: '#/components/schemas/SessionType'
        status:
          $ref: '#/components/schemas/SessionStatus'
        archived:
          type: boolean
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        peopleCount:
          type: integer
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        directUserId:
          type: string
          format: uuid
          nullable: true
          description: The other user of a direct session. Null for any other session.
        name:
          type: string
          description: For a direct session, the other user's name.
        level:
          $ref: '#/components/schemas/Level'
        pinned:
          type: boolean
        unreadCount:
          type: integer
          description: Capped at 100.
        unreadMentionSequences:
          type: array
          items:
            type: integer
          description: The newest 100 mentions that you have not seen.
        readSequence:
          type: integer
        readVersion:
          type: integer
          description: Advances with each mark as unread.
        labels:
          type: array
          items:
            $ref: '#/components/schemas/Label'
        notify:
          $ref: '#/components/schemas/NotifyLevel'
      required:
      - accountId
      - archived
      - completedTaskCount
      - createdAt
      - description
      - directUserId
      - id
      - labels
      - lastMessage
      - level
      - name
      - notify
      - ownerId
      - peopleCount
      - pinned
      - readSequence
      - readVersion
      - revision
      - status
      - taskCount
      - type
      - unreadCount
      - unreadMentionSequences
      - updatedAt
    SessionCounts:
      type: object
      description: A session's task counts after the write that caused the event.
      properties:
        taskCount:
          type: integer
        completedTaskCount:
          type: integer
      required:
      - completedTaskCount
      - taskCount
    SessionCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        type:
          $ref: '#/components/schemas/SessionType'
        description:
          type: string
          maxLength: 2000
        labelIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 20
        grants:
          type: array
          items:
            $ref: '#/components/schemas/InitialGrantRequest'
          maxItems: 100
      required:
      - name
      - type
    SessionDelete:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/SessionDeletionReason'
      required:
      - reason
      - sessionId
    SessionDeletionReason:
      enum:
      - deleted
      - access_lost
      type: string
    SessionDuplicateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        startDate:
          type: string
          format: date
          description: The day to which the earliest task or event moves.
        includePeople:
          type: boolean
          description: Also copy grants, assignees, approvers and attendees.
        keepOwnAssignments:
          type: boolean
          description: Stay the assignee of your tasks and an attendee of your events.
      required:
      - name
      - startDate
    SessionHandover:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        outcome:
          $ref: '#/components/schemas/HandoverOutcome'
        successorId:
          type: string
          format: uuid
          nullable: true
        leavesAccount:
          type: boolean
          description: Whether it moves to the successor's account, because no member
            has access.
        assignedTaskCount:
          type: integer
        approverTaskCount:
          type: integer
      required:
      - approverTaskCount
      - assignedTaskCount
      - id
      - leavesAccount
      - name
      - outcome
      - successorId
    SessionHit:
      type: object
      description: A session without its per-user fields.
      properties:
        directUserId:
          type: string
          format: uuid
          nullable: true
          description: The other user of a direct session. Null for any other session.
        name:
          type: string
          description: For a direct session, the other user's name.
        taskCount:
          type: integer
        completedTaskCount:
          type: integer
        accountId:
          type: string
          format: uuid
          readOnly: true
          description: The nil UUID for a direct session, which belongs to no account.
        ownerId:
          type: string
          format: uuid
          description: For a direct session, the user who started it, who has no further
            rights.
        description:
          type: string
        type:
          $ref: '#/components/schemas/SessionType'
        status:
          $ref: '#/components/schemas/SessionStatus'
        archived:
          type: boolean
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
      required:
      - accountId
      - archived
      - completedTaskCount
      - createdAt
      - description
      - directUserId
      - id
      - name
      - ownerId
      - revision
      - status
      - taskCount
      - type
      - updatedAt
    SessionHitPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/SessionHit'
      required:
      - nextCursor
      - results
    SessionInvitationCreateRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
        level:
          $ref: '#/components/schemas/GrantLevel'
      required:
      - email
      - level
    SessionPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Session'
        users:
          type: array
          items:
            $ref: '#/components/schemas/User'
          description: The last messages' authors and mentions, and direct users.
      required:
      - nextCursor
      - results
      - users
    SessionPreferences:
      type: object
      description: One user's settings for one session.
      properties:
        notify:
          $ref: '#/components/schemas/NotifyLevel'
        pinned:
          type: boolean
        sessionId:
          type: string
          format: uuid
      required:
      - notify
      - pinned
      - sessionId
    SessionProgress:
      type: object
      properties:
        open:
          type: integer
        overdue:
          type: integer
        thisWeek:
          type: integer
          description: Open, not overdue, and due before next week.
        blocked:
          type: integer
        unassigned:
          type: integer
        completed:
          type: integer
        sessionId:
          type: string
          format: uuid
        nextDueDate:
          type: string
          format: date
          nullable: true
          description: The first local date with an open task that is not overdue.
      required:
      - blocked
      - completed
      - nextDueDate
      - open
      - overdue
      - sessionId
      - thisWeek
      - unassigned
    SessionRead:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
        readSequence:
          type: integer
        readVersion:
          type: integer
      required:
      - readSequence
      - readVersion
      - sessionId
    SessionRoomRequest:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
      required:
      - sessionId
    SessionStatus:
      enum:
      - active
      - on_hold
      - done
      type: string
    SessionSuccessorRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        successorId:
          type: string
          format: uuid
      required:
      - id
      - successorId
    SessionTransferRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    SessionType:
      enum:
      - chat
      - full
      type: string
    SessionUpdate:
      type: object
      description: The session's own fields or its access changed.
      properties:
        directUserId:
          type: string
          format: uuid
          nullable: true
          description: The other user of a direct session. Null for any other session.
        name:
          type: string
          description: For a direct session, the other user's name.
        taskCount:
          type: integer
        completedTaskCount:
          type: integer
        accountId:
          type: string
          format: uuid
          readOnly: true
          description: The nil UUID for a direct session, which belongs to no account.
        ownerId:
          type: string
          format: uuid
          description: For a direct session, the user who started it, who has no further
            rights.
        description:
          type: string
        type:
          $ref: '#/components/schemas/SessionType'
        status:
          $ref: '#/components/schemas/SessionStatus'
        archived:
          type: boolean
        revision:
          type: integer
        updatedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        sessionId:
          type: string
          format: uuid
      required:
      - accountId
      - archived
      - completedTaskCount
      - createdAt
      - description
      - directUserId
      - name
      - ownerId
      - revision
      - sessionId
      - status
      - taskCount
      - type
      - updatedAt
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
      required:
      - email
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          format: email
        code:
          type: string
          minLength: 1
          maxLength: 32
        deviceName:
          type: string
          maxLength: 80
      required:
      - code
      - email
    SignInResult:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - token
      - user
    SocketError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        conflicts:
          type: array
          items:
            $ref: '#/components/schemas/EditConflict'
          description: For `edit_conflict`.
        status:
          type: integer
      required:
      - code
      - fieldErrors
      - message
      - status
    StatusCorrectionRequest:
      type: object
      properties:
        value:
          type: string
          minLength: 1
          maxLength: 200
        status:
          allOf:
          - $ref: '#/components/schemas/TaskStatus'
          nullable: true
      required:
      - status
      - value
    StorageStatus:
      enum:
      - ok
      - full
      - unavailable
      type: string
    SuccessorCandidate:
      type: object
      description: A user as one viewer sees them, so never the payload of an event.
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
        email:
          type: string
          format: email
          nullable: true
          description: Null unless you may see it.
        isOutside:
          type: boolean
          description: Not a member of the session's account.
        sessionCount:
          type: integer
          description: How many of the sessions they can reach.
      required:
      - avatarUrl
      - displayName
      - email
      - id
      - isOutside
      - sessionCount
    Sync:
      type: object
      properties:
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/Bucket'
          description: Only those whose digest differs.
        versions:
          type: object
          additionalProperties:
            type: string
          description: By event name. A version changes whenever you are sent that
            event.
        feedDigest:
          type: integer
          description: The CRC-32 of your unread count and your newest notifications.
      required:
      - buckets
      - feedDigest
      - versions
    TargetType:
      enum:
      - user
      - team
      - account
      type: string
    Task:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        sectionId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        description:
          type: string
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        nextOccurrenceId:
          type: string
          format: uuid
          nullable: true
          description: The task that completing this one created.
        status:
          $ref: '#/components/schemas/TaskStatus'
        color:
          type: string
        boardOrder:
          type: number
          format: double
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        approval:
          $ref: '#/components/schemas/Approval'
        approvalRequesterId:
          type: string
          format: uuid
          nullable: true
        approvalDeciderId:
          type: string
          format: uuid
          nullable: true
        approvalDecidedAt:
          type: string
          format: date-time
          nullable: true
        approvalReason:
          type: string
        contentVersion:
          type: integer
          description: Advances when the title, the description or an attachment changes.
        creatorId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        sourceMessageId:
          type: string
          format: uuid
          nullable: true
        replyCount:
          type: integer
          description: The undeleted messages that descend from the card, those of
            files included.
        attachmentCount:
          type: integer
        subtaskCount:
          type: integer
        doneSubtaskCount:
          type: integer
        completedAt:
          type: string
          format: date-time
          nullable: true
        statusBeforeCompletion:
          allOf:
          - $ref: '#/components/schemas/TaskStatus'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - approval
      - approvalDecidedAt
      - approvalDeciderId
      - approvalReason
      - approvalRequesterId
      - approverId
      - assigneeId
      - attachmentCount
      - boardOrder
      - color
      - completedAt
      - contentVersion
      - createdAt
      - creatorId
      - description
      - doneSubtaskCount
      - dueAllDay
      - dueAt
      - id
      - messageId
      - needsApproval
      - nextOccurrenceId
      - priority
      - recurrence
      - replyCount
      - revision
      - sectionId
      - sessionId
      - sourceMessageId
      - status
      - statusBeforeCompletion
      - subtaskCount
      - title
    TaskChanges:
      type: object
      description: The tasks of a request, the checklists of their subtasks, and what
        left a session.
      properties:
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/Task'
        checklists:
          type: array
          items:
            $ref: '#/components/schemas/Checklist'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
      required:
      - checklists
      - deletions
      - tasks
    TaskCounts:
      type: object
      properties:
        open:
          type: integer
        overdue:
          type: integer
        thisWeek:
          type: integer
          description: Open, not overdue, and due before next week.
        blocked:
          type: integer
        unassigned:
          type: integer
        completed:
          type: integer
      required:
      - blocked
      - completed
      - open
      - overdue
      - thisWeek
      - unassigned
    TaskCreateRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        description:
          type: string
          maxLength: 10000
        sectionId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        recurrence:
          allOf:
          - $ref: '#/components/schemas/RecurrenceRequest'
          nullable: true
        status:
          $ref: '#/components/schemas/TaskStatus'
        color:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        boardOrder:
          type: number
          format: double
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
        sourceMessageId:
          type: string
          format: uuid
          nullable: true
      required:
      - title
    TaskDeleteEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        kind:
          $ref: '#/components/schemas/ItemKind'
        sessionCounts:
          $ref: '#/components/schemas/SessionCounts'
      required:
      - id
      - kind
      - revision
      - sessionCounts
      - sessionId
    TaskDuplicateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the copy.
    TaskIdsRequest:
      type: object
      properties:
        taskIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
          minItems: 1
      required:
      - taskIds
    TaskMoveRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
          description: The target.
        sectionId:
          type: string
          format: uuid
          nullable: true
          description: By default, the section of the same name.
        assigneeId:
          type: string
          format: uuid
          nullable: true
          description: One without access to the target becomes null.
      required:
      - id
      - sessionId
    TaskPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Task'
      required:
      - nextCursor
      - results
    TaskStatus:
      enum:
      - created
      - wip
      - pending
      - blocked
      - completed
      type: string
    TaskUpdateEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        revision:
          type: integer
        sectionId:
          type: string
          format: uuid
          nullable: true
        title:
          type: string
        description:
          type: string
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        recurrence:
          allOf:
          - $ref: '#/components/schemas/Recurrence'
          nullable: true
        nextOccurrenceId:
          type: string
          format: uuid
          nullable: true
          description: The task that completing this one created.
        status:
          $ref: '#/components/schemas/TaskStatus'
        color:
          type: string
        boardOrder:
          type: number
          format: double
        needsApproval:
          type: boolean
        approverId:
          type: string
          format: uuid
          nullable: true
        approval:
          $ref: '#/components/schemas/Approval'
        approvalRequesterId:
          type: string
          format: uuid
          nullable: true
        approvalDeciderId:
          type: string
          format: uuid
          nullable: true
        approvalDecidedAt:
          type: string
          format: date-time
          nullable: true
        approvalReason:
          type: string
        contentVersion:
          type: integer
          description: Advances when the title, the description or an attachment changes.
        creatorId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        sourceMessageId:
          type: string
          format: uuid
          nullable: true
        replyCount:
          type: integer
          description: The undeleted messages that descend from the card, those of
            files included.
        attachmentCount:
          type: integer
        subtaskCount:
          type: integer
        doneSubtaskCount:
          type: integer
        completedAt:
          type: string
          format: date-time
          nullable: true
        statusBeforeCompletion:
          allOf:
          - $ref: '#/components/schemas/TaskStatus'
          nullable: true
        createdAt:
          type: string
          format: date-time
        sessionCounts:
          $ref: '#/components/schemas/SessionCounts'
      required:
      - approval
      - approvalDecidedAt
      - approvalDeciderId
      - approvalReason
      - approvalRequesterId
      - approverId
      - assigneeId
      - attachmentCount
      - boardOrder
      - color
      - completedAt
      - contentVersion
      - createdAt
      - creatorId
      - description
      - doneSubtaskCount
      - dueAllDay
      - dueAt
      - id
      - messageId
      - needsApproval
      - nextOccurrenceId
      - priority
      - recurrence
      - replyCount
      - revision
      - sectionId
      - sessionCounts
      - sessionId
      - sourceMessageId
      - status
      - statusBeforeCompletion
      - subtaskCount
      - title
    TaskValuesRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        sectionId:
          type: string
          format: uuid
          nullable: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        priority:
          $ref: '#/components/schemas/Priority'
        dueAt:
          type: string
          format: date-time
          nullable: true
        dueAllDay:
          type: boolean
        status:
          $ref: '#/components/schemas/TaskStatus'
        previous:
          $ref: '#/components/schemas/PreviousDueDateRequest'
      required:
      - id
    TasksCreateRequest:
      type: object
      properties:
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/NewTaskRequest'
          maxItems: 500
          minItems: 1
      required:
      - tasks
    TasksMoveRequest:
      type: object
      properties:
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskMoveRequest'
          maxItems: 500
          minItems: 1
      required:
      - tasks
    TasksUpdateRequest:
      type: object
      properties:
        tasks:
          type: array
          items:
            $ref: '#/components/schemas/TaskValuesRequest'
          maxItems: 500
          minItems: 1
      required:
      - tasks
    Team:
      type: object
      properties:
        id:
          type: string
          format: uuid
        accountId:
          type: string
          format: uuid
        name:
          type: string
        memberIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - accountId
      - id
      - memberIds
      - name
    TeamCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        id:
          type: string
          format: uuid
      required:
      - name
    TeamMembersAddRequest:
      type: object
      properties:
        userIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - userIds
    TeamPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/Team'
      required:
      - nextCursor
      - results
    TextSpan:
      type: object
      properties:
        text:
          type: string
        isEmphasized:
          type: boolean
      required:
      - isEmphasized
      - text
    TrashEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the item or session.
        kind:
          $ref: '#/components/schemas/TrashKind'
        sessionId:
          type: string
          format: uuid
        title:
          type: string
        itemCount:
          type: integer
          description: The folders and files inside a folder.
        deletedById:
          type: string
          format: uuid
        deletedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - deletedById
      - expiresAt
      - id
      - itemCount
      - kind
      - sessionId
      - title
    TrashEntryPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TrashEntry'
      required:
      - nextCursor
      - results
    TrashKind:
      enum:
      - task
      - event
      - checklist
      - folder
      - file
      - session
      type: string
    TrashUpdate:
      type: object
      description: An entry was added to the trash, restored or erased.
      properties:
        sessionId:
          type: string
          format: uuid
      required:
      - sessionId
    Typing:
      type: object
      properties:
        sessionId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
      required:
      - sessionId
      - userId
    UnreadCount:
      type: object
      properties:
        count:
          type: integer
          description: Capped at 10000.
        lastSequence:
          type: integer
          description: The end of the counted range.
      required:
      - count
      - lastSequence
    UnreadMarkerRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
        version:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: The `readVersion` that you know. An outdated one is ignored.
      required:
      - sequence
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          type: string
          nullable: true
      required:
      - avatarUrl
      - displayName
      - id
    UserPage:
      type: object
      properties:
        nextCursor:
          type: string
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
      required:
      - nextCursor
      - results
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
x-socket-events:
  serverToClient:
    message:new:
      $ref: '#/components/schemas/Message'
    message:update:
      $ref: '#/components/schemas/Message'
    task:update:
      $ref: '#/components/schemas/TaskUpdateEvent'
    section:update:
      $ref: '#/components/schemas/Section'
    event:update:
      $ref: '#/components/schemas/Event'
    checklist:update:
      $ref: '#/components/schemas/Checklist'
    folder:update:
      $ref: '#/components/schemas/Folder'
    file:update:
      $ref: '#/components/schemas/FileItem'
    task:delete:
      $ref: '#/components/schemas/TaskDeleteEvent'
    section:delete:
      $ref: '#/components/schemas/Deletion'
    event:delete:
      $ref: '#/components/schemas/Deletion'
    checklist:delete:
      $ref: '#/components/schemas/Deletion'
    folder:delete:
      $ref: '#/components/schemas/Deletion'
    file:delete:
      $ref: '#/components/schemas/Deletion'
    session:update:
      $ref: '#/components/schemas/SessionUpdate'
    session:delete:
      $ref: '#/components/schemas/SessionDelete'
    session:read:
      $ref: '#/components/schemas/SessionRead'
    session:preferences:
      $ref: '#/components/schemas/SessionPreferences'
    notification:new:
      $ref: '#/components/schemas/FeedEntry'
    notification:update:
      $ref: '#/components/schemas/NotificationUpdate'
    notification:renew:
      $ref: '#/components/schemas/NotificationRenewal'
    account:update:
      $ref: '#/components/schemas/AccountUpdate'
    access-request:update:
      $ref: '#/components/schemas/AccessRequestUpdate'
    user:update:
      $ref: '#/components/schemas/User'
    trash:update:
      $ref: '#/components/schemas/TrashUpdate'
    typing:
      $ref: '#/components/schemas/Typing'
    invitation:update:
      type: object
  clientToServer:
    message:send:
      $ref: '#/components/schemas/OutgoingMessageRequest'
    session:join:
      $ref: '#/components/schemas/SessionRoomRequest'
    session:leave:
      $ref: '#/components/schemas/SessionRoomRequest'
    typing:
      $ref: '#/components/schemas/SessionRoomRequest'
  acknowledgements:
    message:send:
      $ref: '#/components/schemas/MessageAck'
x-limits:
  email: 254
  displayName: 80
  timeZone: 64
  accountName: 80
  teamName: 80
  labelName: 40
  sessionName: 80
  sessionDescription: 2000
  accessRequestNote: 500
  messageBody: 4000
  messagePreview: 200
  emoji: 32
  sectionName: 80
  taskTitle: 200
  taskDescription: 10000
  approvalReason: 500
  eventTitle: 200
  eventNotes: 10000
  eventLocation: 500
  checklistTitle: 200
  checklistItemText: 500
  folderName: 255
  fileName: 255
  searchQuery: 200
  signInCode: 6
  longSignInCode: 16
  deviceName: 80
  inviteCode: 8
  previewVersion: 64
  sessionLabels: 20
  sessionSections: 100
  messageMentions: 200
  messageReactions: 50
  checklistItems: 200
  eventAttendees: 200
  eventExceptions: 1000
  sessionRepeatingEvents: 500
  upcomingReminders: 60
  userIds: 100
  ownedAccounts: 20
  invitationTeams: 50
  bulkTasks: 500
  bulkSessions: 50
  handoverSessions: 500
  initialGrants: 100
  messagePage: 200
  sessionPage: 500
  sessionIds: 100
  changedItems: 1000
  unreadCount: 100
  fullUnreadCount: 10000
  unreadMentions: 100
  overviewRows: 500
  cardGroupMinutes: 60
  recentlyCompletedDays: 7
  trashDays: 30
  notificationDays: 90
  accessRequestDays: 90
  tombstoneDays: 180
  invitationDays: 14
  invitationRetentionDays: 60
  dailySentInvitations: 100
  dailyReceivedInvitations: 15
  dailyReceivedInvitationsPerSender: 5
  eventReminderMinutes: 40320
  upcomingReminderDays: 30
  calendarFeedEvents: 2000
  calendarFeedTasks: 1000
  calendarFeedPastDays: 366
  calendarFeedNotes: 2000
  duplicatedItems: 5000
  duplicatedChecklistItems: 20000
  minYear: 1900
  maxYear: 2999
  recurrenceRule: 500
  recurrenceInterval: 999
  recurrenceCount: 999
  recurrenceYears: 100
  importTasks: 20000
  importSubtasks: 100000
  importComments: 5000
  importRepeats: 2000
  importSheets: 100
  importRows: 120000
  importColumns: 500
  importCells: 2000000
  importCellText: 120000
  importMappings: 200
  importValue: 200
  importReportExamples: 20
  importPreviews: 5
  importPreviewHours: 24
  activeImports: 3
  importDays: 30
  fileBytes: 52428800
  importBytes: 52428800
  avatarBytes: 10485760
  jsonBodyBytes: 1048576
