package source

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"fmt"
)

// Cipher encrypts credentials with AES-GCM.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns a Cipher for a key of 32 bytes.
func NewCipher(key []byte) (*Cipher, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create token cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	return &Cipher{aead}, err
}

func (c *Cipher) encryptCredentials(credentials Credentials) []byte {
	// Credentials hold only strings, a number and a time of this era, so encoding cannot fail.
	plaintext, _ := json.Marshal(credentials)
	return c.aead.Seal(nil, nil, plaintext, nil)
}

func (c *Cipher) decryptCredentials(ciphertext []byte) (Credentials, error) {
	var credentials Credentials
	plaintext, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return credentials, fmt.Errorf("decrypt source token, which needs the SECRET_KEY that it was stored with: %w", err)
	}
	err = json.Unmarshal(plaintext, &credentials)
	return credentials, err
}
