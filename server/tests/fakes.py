class RecordingMailer:
    def __init__(self):
        self.sent_mails = []

    async def send_mail(self, mail):
        self.sent_mails.append(mail)

    def find_mails(self, recipient):
        return [mail for mail in self.sent_mails if mail.recipient == recipient]
